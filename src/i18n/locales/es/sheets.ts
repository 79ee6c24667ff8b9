import type { Translation } from '../../translation';
import type { sheetsStrings as english } from '../en/sheets';

export const sheetsStrings: Translation<typeof english> = {};
