import { useLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@/core/model/project';

import { useSettings } from './useSettings';

/** The interface's language: the chosen one, or the first of the device's that Foolscap speaks. */
export function useLanguage(): Language {
  const chosen = useSettings((settings) => settings.language);
  const locales = useLocales();
  if (chosen !== 'device') return chosen;
  return locales.flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ?? 'en';
}
