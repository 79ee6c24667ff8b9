import type { Translation } from '../../translation';
import type { formattingStrings as english } from '../en/formatting';

export const formattingStrings: Translation<typeof english> = {};
