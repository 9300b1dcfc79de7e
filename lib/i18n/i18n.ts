import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from '@/lib/i18n/en';
import { fr } from '@/lib/i18n/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among `languageTags`, or English. */
export function selectLanguage(languageTags: string[]): Language {
  for (const tag of languageTags) {
    const language = LANGUAGES.find((code) => code === tag.split('-')[0]);
    if (language) return language;
  }
  return 'en';
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The output goes to native text views, never to HTML.
  interpolation: { escapeValue: false },
});
