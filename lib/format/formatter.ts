import { getName, registerLocale } from 'i18n-iso-countries/index';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import frenchCountries from 'i18n-iso-countries/langs/fr.json';
import type { TFunction } from 'i18next';

import type { Units } from '@/lib/api/generated/types.gen';
import { createDateFormatter, type DateFormatter } from '@/lib/format/date-formatter';
import { createMeasureFormatter, type MeasureFormatter } from '@/lib/format/measure-formatter';
import { UNIT_SYSTEMS, type UnitSystem } from '@/lib/format/units';
import { selectLanguage, type Language } from '@/lib/i18n/i18n';

// Hermes has no Intl.DisplayNames.
registerLocale(englishCountries);
registerLocale(frenchCountries);

export interface Formatter extends UnitSystem, MeasureFormatter, DateFormatter {
  language: Language;
  /** `countryCode` is ISO 3166-1 alpha-2. */
  formatCountry(countryCode: string): string;
}

/** Outside React, pass `i18n.t`, or `i18n.getFixedT(language)`. */
export function createFormatter(t: TFunction, units: Units): Formatter {
  const language = selectLanguage([t('format.language')]);
  return {
    ...UNIT_SYSTEMS[units],
    ...createMeasureFormatter(t, UNIT_SYSTEMS[units]),
    ...createDateFormatter(language),
    language,
    formatCountry: (countryCode) => getName(countryCode, language) ?? countryCode,
  };
}
