import type { Translation } from '../../translation';
import type { outlineStrings as english } from '../en/outline';

export const outlineStrings: Translation<typeof english> = {};
