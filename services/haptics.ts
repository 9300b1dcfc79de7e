export type HapticEffect = 'success' | 'warning' | 'selection' | 'impact';

export interface Haptics {
  play(effect: HapticEffect): void;
}
