export function clamp(value: number, min: number, max: number): number {
  'worklet';
  if (value < min) return min;
  return value > max ? max : value;
}

/** Interpolates linearly; exact at `fraction` 0 and 1. */
export function interpolateNumber(from: number, to: number, fraction: number): number {
  'worklet';
  return fraction === 1 ? to : from + (to - from) * fraction;
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
