import type { MediaType } from "../../features/library/types";
import type { IconName } from "../Icon";

export const MEDIA_ICONS: Record<MediaType, IconName> = {
  video: "film-outline",
  photo: "image-outline",
};
