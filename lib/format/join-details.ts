export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Joins short details so that a line can break only between them. */
export function joinUnbreakableDetails(details: (string | null)[]): string {
  return joinDetails(details.map((detail) => detail?.replaceAll(' ', '\u00a0')));
}
