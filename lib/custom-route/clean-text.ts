const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;
const SPLIT_SURROGATE_PAIR = /[\uD800-\uDBFF]$/;

/** Makes text from a file valid for a synced record. Returns null if nothing remains. */
export function cleanText(text: string | null, maxLength: number): string | null {
  if (text === null) return null;
  const truncatedText = text.replace(CONTROL_CHARACTERS, '').slice(0, maxLength);
  return truncatedText.replace(SPLIT_SURROGATE_PAIR, '').trim() || null;
}
