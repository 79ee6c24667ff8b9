import { createContext, useContext } from 'react';

import { CARD_PALETTES, PALETTES, SHADOWS, type Palette, type Scheme } from './palette';

export interface Theme {
  readonly scheme: Scheme;
  readonly colors: Palette;
  readonly cardColors: (typeof CARD_PALETTES)[Scheme];
  readonly shadows: (typeof SHADOWS)[Scheme];
}

function themeOf(scheme: Scheme): Theme {
  return { scheme, colors: PALETTES[scheme], cardColors: CARD_PALETTES[scheme], shadows: SHADOWS[scheme] };
}

export const THEMES: Readonly<Record<Scheme, Theme>> = { dark: themeOf('dark'), light: themeOf('light') };

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
