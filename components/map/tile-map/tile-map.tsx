import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PinnedView } from '@/components/map/pinned-view';
import { AccuracyCircle } from '@/components/map/tile-map/accuracy-circle';
import { CameraLayer } from '@/components/map/tile-map/camera-layer';
import { LineLayer } from '@/components/map/tile-map/line-layer';
import { MapLegend } from '@/components/map/tile-map/map-legend';
import { MarkerView } from '@/components/map/tile-map/marker-view';
import { TileLayer } from '@/components/map/tile-map/tile-layer';
import { useMapGesture } from '@/components/map/tile-map/use-map-gesture';
import { useLiveCamera } from '@/components/map/use-live-camera';
import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { convertToViewport } from '@/lib/map/live-camera';
import { expandViewport } from '@/lib/map/viewport';
import { getZoomRange, type TileSource } from '@/lib/map/visible-tiles';
import type { PlatformMapProps } from '@/services/platform-map';

/** Points drawn beyond each edge, so that the start of a pan uncovers nothing. */
const OVERDRAW_MARGIN = 96;

interface TileMapProps extends PlatformMapProps {
  /** Without a source, the map is a plain grid. */
  tileSource: TileSource | null;
}

/** A raster map that needs no network. Gestures transform it; it is redrawn for each `viewport`. */
export function TileMap({
  tileSource,
  target,
  viewport,
  insets,
  lines,
  markers,
  accuracyCircle,
  isDark,
  onViewportChange,
  onUserMove,
}: TileMapProps): ReactElement {
  const camera = useLiveCamera(target);
  const gesture = useMapGesture({
    camera,
    size: target,
    zoomRange: getZoomRange(tileSource),
    onStart: onUserMove,
    onCameraChange: (movedCamera) => onViewportChange(convertToViewport(movedCamera, target)),
  });
  const drawnViewport = expandViewport(viewport, OVERDRAW_MARGIN);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.map}>
        {tileSource && (
          <CameraLayer camera={camera} drawnViewport={drawnViewport}>
            <TileLayer source={tileSource} viewport={drawnViewport} />
          </CameraLayer>
        )}
        {isDark && tileSource && <View style={styles.dimmer} />}
        <CameraLayer camera={camera} drawnViewport={drawnViewport}>
          <LineLayer lines={lines} viewport={drawnViewport} hasGrid={!tileSource} />
        </CameraLayer>
        {accuracyCircle && <AccuracyCircle circle={accuracyCircle} camera={camera} />}
        {markers.map((marker) => (
          <PinnedView
            key={marker.id}
            location={marker}
            livePoint={marker.livePoint}
            camera={camera}
            size={TOUCH_TARGET_SIZE}
          >
            <MarkerView {...marker} />
          </PinnedView>
        ))}
        <MapLegend viewport={viewport} insets={insets} attribution={tileSource?.attribution} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  // A green tint keeps dimmed terrain from turning grey.
  dimmer: {
    position: 'absolute',
    inset: 0,
    backgroundColor: 'rgba(0, 12, 6, 0.72)',
    pointerEvents: 'none',
  },
});
