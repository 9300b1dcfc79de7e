// 60 code points of at most 4 bytes fit the 255-byte file name limit.
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = 'Hutline';

/** Keeps the letters and digits of `title`, in any script, and joins them with hyphens. */
export function buildGpxFileName(title: string): string {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [DEFAULT_STEM];
  const stem = Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('');
  return `${stem}.gpx`;
}

export function getTitleFromFileName(fileName: string): string {
  return fileName
    .replace(/(\.(gpx|xml|txt))+$/i, '')
    .replace(/_+/g, ' ')
    .trim();
}
