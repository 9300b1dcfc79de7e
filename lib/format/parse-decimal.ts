const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a non-negative number typed with a decimal point or comma. Returns null if invalid. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
