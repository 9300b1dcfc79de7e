import type { ComponentType, ReactElement } from 'react';

import { TileMap } from '@/components/map/tile-map/tile-map';
import { SAMPLE_TILE_ATTRIBUTION, SAMPLE_TILE_MAX_ZOOM } from '@/dev/tiles/sample-tiles';
import type { TileSource } from '@/lib/map/visible-tiles';
import type { PlatformMapProps } from '@/services/platform-map';

/** The browser's stand-in for expo-maps: TileMap on the fake tile server. */
export function createBrowserMap(tileServerUrl: string): ComponentType<PlatformMapProps> {
  const tileSource: TileSource = {
    minZoom: 0,
    maxZoom: SAMPLE_TILE_MAX_ZOOM,
    attribution: SAMPLE_TILE_ATTRIBUTION,
    getTileUri: (z, x, y) => `${tileServerUrl}/${z}/${x}/${y}.png`,
  };

  return function BrowserMap(props: PlatformMapProps): ReactElement {
    return <TileMap {...props} tileSource={tileSource} />;
  };
}
