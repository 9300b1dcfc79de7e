import type { ComponentType, ReactElement } from 'react';

import { TileMap } from '@/components/map/tile-map/tile-map';
import type { TileSource } from '@/lib/map/visible-tiles';
import type { PlatformMapProps } from '@/services/platform-map';

/** The browser's stand-in for expo-maps: TileMap on the fake tile server. */
export function createBrowserMap(tileServerUrl: string): ComponentType<PlatformMapProps> {
  const tileSource: TileSource = {
    minZoom: 0,
    maxZoom: 16,
    attribution: 'Sample terrain, not a real map',
    getTileUri: (z, x, y) => `${tileServerUrl}/${z}/${x}/${y}.png`,
  };

  return function BrowserMap(props: PlatformMapProps): ReactElement {
    return <TileMap {...props} tileSource={tileSource} />;
  };
}
