import type { Translation } from "../types";

export const castHub: Translation<"castHub"> = {};
