export const mirror = {} as const;
