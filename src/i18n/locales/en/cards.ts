export const cardsStrings = {} as const;
