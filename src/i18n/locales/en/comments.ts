export const commentsStrings = {} as const;
