import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TILE_SIZE, type Viewport } from '@/lib/map/viewport';
import { getTileFrame, selectTiles, type TileSource } from '@/lib/map/visible-tiles';

/** In points. Neighbours overlap by this much, which hides antialiased seams. */
const TILE_OVERLAP = 0.5;

interface TileLayerProps {
  source: TileSource;
  viewport: Viewport;
}

export function TileLayer({ source, viewport }: TileLayerProps): ReactElement {
  const previousViewport = usePreviousViewport(viewport);
  return (
    <>
      {selectTiles(source, viewport, previousViewport).map((tile) => {
        const { x, y, size } = getTileFrame(tile, viewport);
        // A transform keeps the image's layout constant; expo-image reloads it after a resize.
        const transform = [
          { translateX: x - TILE_SIZE / 2 },
          { translateY: y - TILE_SIZE / 2 },
          { scale: (size + TILE_OVERLAP) / TILE_SIZE },
        ];
        return (
          <View key={tile.uri} style={[styles.tile, { transform }]}>
            <TileImage uri={tile.uri} />
          </View>
        );
      })}
    </>
  );
}

function TileImage({ uri }: { uri: string }): ReactElement {
  return (
    <Image
      testID="map-tile"
      alt=""
      source={{ uri }}
      cachePolicy="memory"
      contentFit="fill"
      loading="eager"
      style={styles.tile}
    />
  );
}

function usePreviousViewport(viewport: Viewport): Viewport {
  const [history, setHistory] = useState({ latest: viewport, previous: viewport });
  if (history.latest !== viewport) setHistory({ latest: viewport, previous: history.latest });
  return history.previous;
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', left: 0, top: 0, width: TILE_SIZE, height: TILE_SIZE },
});
