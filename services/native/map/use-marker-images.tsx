import type { ImageRef } from 'expo-image';
import { useState, type ReactElement } from 'react';

import { MarkerCanvas } from '@/services/native/map/marker-canvas';
import type { ImageMarker } from '@/services/native/map/native-map-props';
import type { MarkerAppearance, StyledMarker } from '@/services/platform-map';

interface MarkerImages {
  /** The markers whose export has finished. */
  imageMarkers: ImageMarker[];
  /** Render these under the map; each one exports a missing image. */
  canvases: ReactElement[];
}

export function useMarkerImages(markers: StyledMarker[]): MarkerImages {
  const [images, setImages] = useState<Record<string, ImageRef | null>>({});
  const imageMarkers: ImageMarker[] = [];
  const missingAppearances = new Map<string, MarkerAppearance>();
  for (const marker of markers) {
    const key = getAppearanceKey(marker);
    if (key in images) imageMarkers.push({ ...marker, image: images[key] ?? undefined });
    else missingAppearances.set(key, marker);
  }

  const canvases = [...missingAppearances].map(([key, appearance]) => (
    <MarkerCanvas
      key={key}
      appearance={appearance}
      onExport={(image) => setImages((current) => ({ ...current, [key]: image }))}
    />
  ));
  return { imageMarkers, canvases };
}

function getAppearanceKey({ diameter, color, borderColor, icon, label }: MarkerAppearance): string {
  return [diameter, color, borderColor, icon, label].join('/');
}
