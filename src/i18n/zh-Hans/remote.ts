import type { Translation } from "../types";

export const remote: Translation<"remote"> = {};
