export const outlineStrings = {} as const;
