import type { Translation } from "../types";

export const library: Translation<"library"> = {};
