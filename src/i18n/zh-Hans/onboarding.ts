import type { Translation } from "../types";

export const onboarding: Translation<"onboarding"> = {};
