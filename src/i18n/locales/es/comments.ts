import type { Translation } from '../../translation';
import type { commentsStrings as english } from '../en/comments';

export const commentsStrings: Translation<typeof english> = {};
