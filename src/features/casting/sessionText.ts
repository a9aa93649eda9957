import type { TFunction } from "i18next";

import { getMediaTitle } from "../library/mediaFormat";
import type { SessionSummary } from "./hooks";
import type { SessionErrorCode } from "./sessionError";

/** Null for a session without items. */
export function getCurrentTitle({ items, currentIndex }: SessionSummary): string | null {
  const item = items[currentIndex];
  return item ? getMediaTitle(item.fileName) : null;
}

/** `title` names the cause and `message` says what to do. */
export function describeError(t: TFunction, session: SessionSummary, errorCode: SessionErrorCode) {
  const title = getCurrentTitle(session);
  const item = title === null ? t("playback.yourScreen") : t("playback.quotedTitle", { title });
  const values = { tv: session.tvName, item };
  return {
    title: t(`playback.errors.${errorCode}.title`, values),
    message: t(`playback.errors.${errorCode}.message`, values),
  };
}
