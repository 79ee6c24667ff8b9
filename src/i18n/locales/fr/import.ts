import type { Translation } from '../../translation';
import type { importStrings as english } from '../en/import';

export const importStrings: Translation<typeof english> = {};
