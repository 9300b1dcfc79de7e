import type { ImageRef } from 'expo-image';
import type { CameraMoveEvent, CameraPosition, Coordinates } from 'expo-maps';

import type { LatLon } from '@/lib/geo/geo-point';
import { wrapLongitude } from '@/lib/geo/longitude';
import type { NativeCamera } from '@/lib/map/native-camera';
import { sampleLine } from '@/lib/map/sample-line';
import { splitAtAntimeridian } from '@/lib/map/split-at-antimeridian';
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
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

export function convertToCameraPosition({ center, zoom }: NativeCamera): CameraPosition {
  return { coordinates: convertToCoordinates(center), zoom };
}

export function parseCameraEvent({ coordinates, zoom }: CameraMoveEvent): NativeCamera {
  const { latitude = 0, longitude = 0 } = coordinates;
  return { center: { lat: latitude, lon: longitude }, zoom };
}

/** Builds the polylines of each stroke. `widthScale` converts points to the platform's unit. */
export function buildPolylines(
  lines: StyledLine[],
  viewport: Viewport,
  widthScale: number,
): Polyline[] {
  return lines.flatMap(({ id, points, strokes }) => {
    // MapKit would join longitudes 179 and -179 the long way round the world.
    const parts = splitAtAntimeridian(
      sampleLine(points, viewport).map(({ index }) => points[index]),
    );
    return strokes.flatMap(({ color, width }, strokeIndex) =>
      parts.map((part, partIndex) => ({
        id: `${id}:${strokeIndex}:${partIndex}`,
        coordinates: part.map(convertToCoordinates),
        color,
        width: width * widthScale,
      })),
    );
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
