import { z } from "zod";

/** The union of the fields of every request that the simulated receiver understands. */
export const requestSchema = z.object({
  type: z.string(),
  requestId: z.number().default(0),
  appId: z.string().optional(),
  sessionId: z.string().nullish(),
  mediaSessionId: z.number().optional(),
  autoplay: z.boolean().optional(),
  currentTime: z.number().optional(),
  resumeState: z.string().optional(),
  volume: z.object({ level: z.number().optional(), muted: z.boolean().optional() }).optional(),
  media: z
    .object({
      contentId: z.string(),
      contentType: z.string(),
      streamType: z.string(),
      duration: z.number().optional(),
      metadata: z.object({ metadataType: z.number(), title: z.string() }).partial().optional(),
    })
    .optional(),
});

export type SenderRequest = z.infer<typeof requestSchema>;

export interface ReceiverReply {
  type: string;
  [field: string]: unknown;
}
