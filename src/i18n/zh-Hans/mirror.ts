import type { Translation } from "../types";

export const mirror: Translation<"mirror"> = {};
