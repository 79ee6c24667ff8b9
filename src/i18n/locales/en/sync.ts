export const syncStrings = {} as const;
