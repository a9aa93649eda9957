/** The JSON that receivers send. Their firmware varies, so an unexpected value reads as absent. */
import { z } from "zod";

import { parseJson } from "../../shared/json";

const optionalString = z.string().optional().catch(undefined);
const optionalKeyword = z.string().trim().toUpperCase().optional().catch(undefined);
const numberSchema = z
  .union([z.number(), z.string().min(1).transform(Number)])
  .pipe(z.number().nonnegative());
const optionalNumber = numberSchema.optional().catch(undefined);

const applicationSchema = z.object({
  appId: z.string().catch(""),
  sessionId: z.string().catch(""),
  /** Empty while the application is starting. */
  transportId: z.string().catch(""),
  isIdleScreen: z.boolean().catch(false),
});

const receiverStatusSchema = z.object({
  applications: z.array(applicationSchema).catch([]),
  volume: z
    .object({
      level: optionalNumber,
      muted: z.boolean().optional().catch(undefined),
      stepInterval: optionalNumber,
      controlType: optionalKeyword,
    })
    .catch({}),
});

const mediaStatusSchema = z.object({
  mediaSessionId: numberSchema,
  playerState: optionalKeyword,
  idleReason: optionalKeyword,
  currentTime: optionalNumber,
  media: z.object({ contentId: optionalString, duration: optionalNumber }).catch({}),
});

const replySchema = z.object({ requestId: optionalNumber });

const payloadSchema = z.discriminatedUnion("type", [
  replySchema.extend({ type: z.enum(["PING", "PONG", "CLOSE"]) }),
  replySchema.extend({ type: z.literal("RECEIVER_STATUS"), status: receiverStatusSchema }),
  replySchema.extend({
    type: z.literal("MEDIA_STATUS"),
    status: z.array(mediaStatusSchema).catch([]),
  }),
  replySchema.extend({
    type: z.enum(["LAUNCH_STATUS", "LAUNCH_ERROR"]),
    launchRequestId: optionalNumber,
    status: optionalString,
    reason: optionalString,
    extendedError: optionalString,
  }),
  replySchema.extend({
    type: z.enum(["LOAD_FAILED", "LOAD_CANCELLED", "INVALID_PLAYER_STATE", "INVALID_REQUEST"]),
    reason: optionalString,
    detailedErrorCode: optionalNumber,
  }),
]);

export type CastApplication = z.infer<typeof applicationSchema>;
export type ReceiverStatus = z.infer<typeof receiverStatusSchema>;
export type MediaStatus = z.infer<typeof mediaStatusSchema>;
export type CastPayload = z.infer<typeof payloadSchema>;

/** Undefined for malformed JSON and for message types that we do not use. */
export function parseCastPayload(payloadText: string): CastPayload | undefined {
  return parseJson(payloadText, payloadSchema);
}
