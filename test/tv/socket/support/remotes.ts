import { startAndroidTvRemote } from "../../../../dev/tv/androidTv/remote";
import { startSamsungRemote } from "../../../../dev/tv/samsung/remote";
import type { RemoteSimulator, TokenRemoteSimulator } from "../../../../dev/tv/socket/types";
import { acceptPairing } from "../../../../dev/tv/socket/viewer";
import type { SimulatedTv } from "../../../../dev/tv/types";
import { startWebosRemote } from "../../../../dev/tv/webos/remote";
import { createTestBed } from "./testBed";

type RemoteCase<Simulator> = [name: string, start: (tv: SimulatedTv) => Promise<Simulator>];

export const TLS_TOKEN_REMOTES: RemoteCase<TokenRemoteSimulator>[] = [
  ["Samsung", startSamsungRemote],
  ["LG", startWebosRemote],
];

export const TOKEN_REMOTES: RemoteCase<TokenRemoteSimulator>[] = [
  ...TLS_TOKEN_REMOTES,
  ["Samsung without TLS", (tv) => startSamsungRemote(tv, { hasNoTls: true })],
  ["LG without TLS", (tv) => startWebosRemote(tv, { hasNoTls: true })],
  [
    "LG without deviceUUID",
    (tv) => startWebosRemote(tv, { hasNoTls: true, omitsDeviceUuid: true }),
  ],
];

export const ALL_REMOTES: RemoteCase<RemoteSimulator>[] = [
  ["Android TV", startAndroidTvRemote],
  ...TOKEN_REMOTES,
];

/** A test bed whose remote is paired and connected. */
export async function createPairedBed<Simulator>(start: (tv: SimulatedTv) => Promise<Simulator>) {
  const bed = await createTestBed(start);
  await bed.gateway.connect(bed.device, null);
  await acceptPairing(bed.gateway, bed.discoveryKey, bed.tv);
  return {
    ...bed,
    connectWithCredential: () =>
      bed.gateway.connect(bed.device, bed.issuedCredentials.at(-1) ?? null),
  };
}
