import type { Translation } from '../../translation';
import type { settingsStrings as english } from '../en/settings';

export const settingsStrings: Translation<typeof english> = {};
