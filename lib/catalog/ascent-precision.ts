export interface AscentPrecision {
  lineToleranceM: number;
  /** True for an exact track that has no altitudes of its own. */
  hasOutlineAltitudes?: boolean;
}

/** An outline's altitudes omit the climbs between its points. */
export function isAscentApproximate(precision: AscentPrecision): boolean {
  return precision.lineToleranceM > 0 || precision.hasOutlineAltitudes === true;
}
