/** The life cycle of a remote that the viewer allows on the TV, which then issues a token. */
import { z } from "zod";

import { APPROVAL_TIMEOUT_MS } from "../constants";
import { isTvError, TvError } from "../errors";
import type { LinkContext, ProtocolConnectResult, TvLink } from "../protocol";
import type { RemoteKey } from "../types";
import { parseCredential } from "./credentials";
import type { InboxReader, MessageSelector } from "./inbox";
import { createKeySender, type KeySession } from "./keySender";

const tokenCredentialSchema = z.object({
  /** Null for a TV that recognises its clients without a token. */
  token: z.string().nullable(),
  /** Null for a token that was issued without TLS. */
  keyPin: z.string().nullable(),
});
type TokenCredential = z.infer<typeof tokenCredentialSchema>;

/** These TVs have separate Play and Pause buttons and no toggle. */
export type Button = Exclude<RemoteKey, "PLAY_PAUSE"> | "PLAY" | "PAUSE";

export interface HandshakeOptions {
  credential: TokenCredential | null;
  saveCredential(credential: TokenCredential): void;
}

export interface Handshake {
  isPromptShown: boolean;
  /** Waits for the viewer's answer if the prompt is shown. */
  openSession(): Promise<KeySession<Button>>;
}

export async function waitForApproval<Message, Result>(
  reader: Pick<InboxReader<Message>, "waitForMessage">,
  selectApproval: MessageSelector<Message, Result>,
): Promise<Result> {
  const approval = await reader.waitForMessage(selectApproval, APPROVAL_TIMEOUT_MS);
  if (approval !== null) return approval;
  throw new TvError("approvalDenied", `Prompt not answered within ${APPROVAL_TIMEOUT_MS} ms`);
}

export async function connectWithPrompt(
  context: LinkContext,
  startHandshake: (options: HandshakeOptions) => Promise<Handshake>,
): Promise<ProtocolConnectResult> {
  let credential =
    context.credential === null ? null : parseCredential(context.credential, tokenCredentialSchema);

  function saveCredential({ token, keyPin }: TokenCredential): void {
    if (token === credential?.token && keyPin === credential.keyPin) return;
    credential = { token, keyPin };
    context.onCredentialIssued(JSON.stringify(credential));
  }

  /** If the TV prompts again, this attempt outlives the key that started it: one prompt in all. */
  async function reopenSession(): Promise<KeySession<Button>> {
    try {
      const { openSession } = await startHandshake({ credential, saveCredential });
      return await openSession();
    } catch (cause) {
      if (!isTvError(cause, "approvalDenied")) throw cause;
      throw new TvError("credentialRejected", "The TV no longer allows this client", { cause });
    }
  }

  function createLink(session: KeySession<Button>): TvLink {
    const sendButton = createKeySender(session, reopenSession);
    let isPauseNext = true;

    async function togglePlayPause(): Promise<void> {
      const button = isPauseNext ? "PAUSE" : "PLAY";
      await sendButton(button);
      isPauseNext = button === "PLAY";
    }

    return {
      keys: { sendKey: (key) => (key === "PLAY_PAUSE" ? togglePlayPause() : sendButton(key)) },
    };
  }

  const { isPromptShown, openSession } = await startHandshake({ credential, saveCredential });
  const openLink = async () => createLink(await openSession());
  return isPromptShown
    ? { status: "pairing", pairing: { method: "prompt", completePairing: openLink } }
    : { status: "connected", link: await openLink() };
}
