import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { LatLon } from '@/lib/geo/geo-point';
import type { KmRange } from '@/lib/geo/line-queries';
import type { RouteLine } from '@/lib/geo/route-line';

export type MapLineStyle = 'route' | 'muted' | 'outline' | 'track' | 'guide';

export interface MapLine {
  id: string;
  /** Measurements are cached per array: pass a new array after a change, and never mutate one. */
  points: readonly LatLon[];
  style: MapLineStyle;
}

/** Where markers overlap, the larger one shows. A `dot` is the scrubbed point; it always shows. */
export type MapMarkerSize = 'dot' | 'small' | 'medium' | 'large';

export interface MapMarker extends LatLon {
  id: string;
  icon?: IconName;
  /** Up to three characters, shown when there is no icon. */
  label?: string;
  tone: Tone;
  size?: MapMarkerSize;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapPosition extends LatLon {
  accM: number | null;
}

/** A marker that the hiker drags along `line`, within `rangeKm`. */
export interface MapHandle {
  id: string;
  line: RouteLine;
  km: number;
  rangeKm: KmRange;
  icon: IconName;
  tone: Tone;
  accessibilityLabel: string;
  /** Shown above the handle during a drag, and read by screen readers. */
  valueText: string;
  /** Called at a throttled rate. */
  onDrag: (km: number) => void;
  /** `toleranceKm` is how precisely a finger can position the handle at the current zoom. */
  onDrop: (km: number, toleranceKm: number) => void;
  /** The screen reader's alternative to dragging. */
  onStep: (direction: 1 | -1) => void;
}

export interface RouteMapHandle {
  /** Returns to `camera`, and resumes following. */
  recenter(): void;
  zoomBy(zoomDelta: number): void;
}
