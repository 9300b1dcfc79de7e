/** Locale data for lib/format. */
export const format = {
  language: 'en',
  megabytes: 'MB',
  gigabytes: 'GB',
};
