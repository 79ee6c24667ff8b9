export const formattingStrings = {} as const;
