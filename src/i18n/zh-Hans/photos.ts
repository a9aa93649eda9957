import type { Translation } from "../types";

export const photos: Translation<"photos"> = {};
