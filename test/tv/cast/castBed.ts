import { startCastReceiver, type CastQuirks } from "../../../dev/tv/cast/receiver";
import type { SenderRequest } from "../../../dev/tv/cast/requests";
import { createMediaBed } from "../socket/support/media";

export async function createCastBed(quirks?: CastQuirks) {
  const bed = await createMediaBed((tv) => startCastReceiver(tv, quirks));
  /** Every request that the receiver got, except for polls. */
  const commands: SenderRequest[] = [];
  bed.simulator.requests.subscribe((request) => {
    if (request.type !== "GET_STATUS") commands.push(request);
  });
  return { ...bed, commands, getCommandTypes: () => commands.map((command) => command.type) };
}

export type CastBed = Awaited<ReturnType<typeof createCastBed>>;
