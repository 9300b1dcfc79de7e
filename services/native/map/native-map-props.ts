import type { ImageRef } from 'expo-image';
import type { CameraMoveEvent, CameraPosition, Coordinates } from 'expo-maps';

import type { LatLon } from '@/lib/geo/geo-point';
import type { NativeCamera } from '@/lib/map/native-camera';
import { sampleLine } from '@/lib/map/sample-line';
import type { Viewport } from '@/lib/map/viewport';
import type {
  PlatformMapProps,
  StyledCircle,
  StyledLine,
  StyledMarker,
} from '@/services/platform-map';

export interface ImageMarker extends StyledMarker {
  /** Undefined if the export failed; the platform then draws its own marker. */
  image: ImageRef | undefined;
}

export interface NativeMapProps extends Omit<PlatformMapProps, 'markers'> {
  markers: ImageMarker[];
}

interface Polyline {
  id: string;
  coordinates: Coordinates[];
  color: string;
  width: number;
}

interface Circle {
  id: string;
  center: Coordinates;
  radius: number;
  color: string;
}

export function convertToCoordinates({ lat, lon }: LatLon): Coordinates {
  return { latitude: lat, longitude: lon };
}

export function convertToCameraPosition({ center, zoom }: NativeCamera): CameraPosition {
  return { coordinates: convertToCoordinates(center), zoom };
}

export function parseCameraEvent({ coordinates, zoom }: CameraMoveEvent): NativeCamera {
  const { latitude = 0, longitude = 0 } = coordinates;
  return { center: { lat: latitude, lon: longitude }, zoom };
}

/** Builds one polyline for each stroke. `widthScale` converts points to the platform's unit. */
export function buildPolylines(
  lines: StyledLine[],
  viewport: Viewport,
  widthScale: number,
): Polyline[] {
  return lines.flatMap(({ id, points, strokes }) => {
    const samples = sampleLine(points, viewport);
    const coordinates = samples.map(({ index }) => convertToCoordinates(points[index]));
    return strokes.map(({ color, width }, index) => ({
      id: `${id}:${index}`,
      coordinates,
      color,
      width: width * widthScale,
    }));
  });
}

export function buildCircles(circle: StyledCircle | null): Circle[] {
  if (!circle) return [];
  const { radiusM: radius, color } = circle;
  return [{ id: 'accuracy', center: convertToCoordinates(circle), radius, color }];
}

export function pressMarker(markers: ImageMarker[], markerId: string | undefined): void {
  markers.find((marker) => marker.id === markerId)?.onPress?.();
}
