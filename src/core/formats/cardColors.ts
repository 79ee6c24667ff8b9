import type { CardColor } from '../model/card';

/** The cards' colours as other programs are given them. Each reads back as itself. */
export const CARD_HEX: Readonly<Record<CardColor, string>> = {
  red: '#e5534b',
  orange: '#f0923c',
  yellow: '#f2d94e',
  green: '#62b763',
  teal: '#43b5b0',
  blue: '#5590e0',
  purple: '#a371d9',
  grey: '#a0a0a0',
};
