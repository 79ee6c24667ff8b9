export const sheetsStrings = {} as const;
