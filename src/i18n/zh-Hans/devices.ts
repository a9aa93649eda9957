import type { Translation } from "../types";

export const devices: Translation<"devices"> = {};
