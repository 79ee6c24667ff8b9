import type { Translation } from '../../translation';
import type { syncStrings as english } from '../en/sync';

export const syncStrings: Translation<typeof english> = {};
