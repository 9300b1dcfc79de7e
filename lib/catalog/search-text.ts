import type { Route } from '@/lib/api/generated/types.gen';

const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'’‘]/g;
const SEPARATORS = /[\s\-–—,.:;/()"“”«»]+/;
const NON_CAPITALS = /[^A-Z]+/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes case, accents and apostrophes. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter]);
}

/** Includes the capitals of the name, because hikers write "TMB" for "Tour du Mont Blanc". */
export function createSearchText({ name, region }: Route, countryName: string): string {
  const acronym = name.replace(NON_CAPITALS, '');
  return normalizeText(`${name} ${region} ${countryName} ${acronym}`);
}

/** A number is its own term, so that "GR20" and "GR 20" find each other. */
export function parseSearchTerms(query: string): string[] {
  return normalizeText(query)
    .replace(/\d+/g, ' $& ')
    .split(SEPARATORS)
    .filter((term) => term !== '');
}
