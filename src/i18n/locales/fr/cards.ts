import type { Translation } from '../../translation';
import type { cardsStrings as english } from '../en/cards';

export const cardsStrings: Translation<typeof english> = {};
