import type { Translation } from '../../translation';
import type { writingStrings as english } from '../en/writing';

export const writingStrings: Translation<typeof english> = {};
