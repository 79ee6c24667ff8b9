import type { Translation } from '../../translation';
import type { exportStrings as english } from '../en/export';

export const exportStrings: Translation<typeof english> = {};
