import type { Translation } from '../../translation';
import type { libraryStrings as english } from '../en/library';

export const libraryStrings: Translation<typeof english> = {};
