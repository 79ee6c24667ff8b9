export const writingStrings = {} as const;
