import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { SharedValue } from 'react-native-reanimated';

import type { LatLon } from '@/lib/geo/geo-point';
import type { MapInsets, Point, Viewport } from '@/lib/map/viewport';

export const CAMERA_ANIMATION_MS = 350;

export interface MapStroke {
  color: string;
  /** In points. */
  width: number;
}

export interface StyledLine {
  id: string;
  points: readonly LatLon[];
  /** Bottom first: a casing, then the line itself. */
  strokes: MapStroke[];
}

export interface MarkerAppearance {
  /** In points, including the border. */
  diameter: number;
  color: string;
  borderColor: string;
  borderWidth: number;
  symbolColor: string;
  symbolSize: number;
  icon?: keyof typeof MaterialCommunityIcons.glyphMap;
  label?: string;
}

export interface StyledMarker extends LatLon, MarkerAppearance {
  id: string;
  accessibilityLabel: string;
  onPress?: () => void;
  /** World coordinates that TileMap follows between renders. A native marker cannot. */
  livePoint?: SharedValue<Point | null>;
}

export interface StyledCircle extends LatLon {
  radiusM: number;
  color: string;
}

/** The props of both renderers. They hold nothing that expo-maps cannot draw. */
export interface PlatformMapProps {
  /** The first viewport. Each new object moves the camera there. */
  target: Viewport;
  /** The viewport at which the camera stopped, or will stop. */
  viewport: Viewport;
  /** Keeps the scale bar and attribution clear of the content over the map. */
  insets: MapInsets;
  /** Lines and markers are listed bottom first. */
  lines: StyledLine[];
  markers: StyledMarker[];
  accuracyCircle: StyledCircle | null;
  isDark: boolean;
  /** Called when the camera stops. */
  onViewportChange: (viewport: Viewport) => void;
  /** Called when a gesture starts to move the camera. */
  onUserMove: () => void;
}
