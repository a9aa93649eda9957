export type TvErrorCode =
  /** No connection, a timeout, or a different device at the address. */
  | "unreachable"
  /** The TV answered and declined the command. */
  | "commandRejected"
  /** The TV declined or failed to load the media. */
  | "mediaRejected"
  /** The reply is malformed or too large. */
  | "invalidResponse"
  /** The device has no such ability. */
  | "unsupported"
  /** Wrong pairing code. The pairing stays open for another attempt. */
  | "codeRejected"
  /** The viewer denied or cancelled the request on the TV, or did not answer in time. */
  | "approvalDenied"
  /** The TV no longer accepts the stored credential. */
  | "credentialRejected"
  /** The TV's public key differs from the pinned one. No token was sent. */
  | "publicKeyChanged";

/** The only error type that DeviceGateway rejects with. `message` never holds a credential. */
export class TvError extends Error {
  override readonly name = "TvError";
  readonly code: TvErrorCode;

  constructor(code: TvErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function isTvError(error: unknown, ...codes: TvErrorCode[]): error is TvError {
  return error instanceof TvError && (codes.length === 0 || codes.includes(error.code));
}
