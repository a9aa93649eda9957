import { isTvError } from "../../tv/errors";

export const SESSION_ERROR_CODES = [
  "tvUnreachable",
  "wifiLost",
  "addressChanged",
  "approvalDenied",
  "commandRejected",
  "mediaRejected",
  "noPicture",
  "fileMissing",
  "downloadFailed",
  "photoUnreadable",
  "permissionDenied",
  "captureFailed",
  "serverFailed",
] as const;
export type SessionErrorCode = (typeof SESSION_ERROR_CODES)[number];

export class SessionError extends Error {
  override readonly name = "SessionError";
  readonly code: SessionErrorCode;

  constructor(code: SessionErrorCode, options?: ErrorOptions) {
    super(`Session failed with code "${code}"`, options);
    this.code = code;
  }
}

/** Any other error was thrown on the phone while it made the media available. */
export function getSessionErrorCode(error: unknown): SessionErrorCode {
  if (error instanceof SessionError) return error.code;
  if (isTvError(error, "mediaRejected", "unsupported")) return "mediaRejected";
  if (isTvError(error, "commandRejected")) return "commandRejected";
  if (isTvError(error, "approvalDenied")) return "approvalDenied";
  return isTvError(error) ? "tvUnreachable" : "serverFailed";
}

/** After these errors the TV may still be playing. */
export function isConnectionError(errorCode: SessionErrorCode | null): boolean {
  return (
    errorCode === "tvUnreachable" || errorCode === "wifiLost" || errorCode === "addressChanged"
  );
}
