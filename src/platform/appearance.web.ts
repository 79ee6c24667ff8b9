import type { Settings } from './settings';

/** Makes scroll bars and drop-downs match the theme. */
export function tellSystemScheme(theme: Settings['theme']): void {
  document.documentElement.style.colorScheme = theme === 'device' ? 'dark light' : theme;
}

export function tellSystemLanguage(language: string): void {
  document.documentElement.lang = language;
}
