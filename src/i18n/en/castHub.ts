export const castHub = {} as const;
