import { useContext, useImperativeHandle, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getAdjustableProps } from '@/components/map/adjustable-props';
import { DraggableHandles, getHandleFootprint } from '@/components/map/draggable-handles';
import {
  styleAccuracyCircle,
  styleLine,
  styleMarker,
  stylePositionMarker,
} from '@/components/map/map-styles';
import type {
  MapHandle,
  MapLine,
  MapMarker,
  MapPosition,
  RouteMapHandle,
} from '@/components/map/map-types';
import { OutlineLabel } from '@/components/map/outline-label';
import { hasOutline } from '@/components/map/route-overlays';
import { ScrubPointContext } from '@/components/map/scrub-point-context';
import { TileMap } from '@/components/map/tile-map/tile-map';
import { useLayoutSize } from '@/components/map/use-layout-size';
import { useMapCamera } from '@/components/map/use-map-camera';
import { Pill } from '@/components/ui/pill';
import { spacing, TOUCH_TARGET_SIZE, useTheme } from '@/constants/theme';
import type { MapCamera } from '@/lib/map/camera-state';
import { MAX_ZOOM, MIN_ZOOM, NO_INSETS, type MapInsets } from '@/lib/map/viewport';
import { selectVisibleMarkers } from '@/lib/map/visible-markers';
import type { PlatformMapProps } from '@/services/platform-map';
import { usePlatformComponents } from '@/stores/stores-context';
import { useIsOffline } from '@/stores/use-is-offline';
import { useOfflineTiles } from '@/stores/use-offline-tiles';

export interface RouteMapProps {
  /** The route whose downloaded tiles to show, if it has any. */
  routeId?: string;
  /** Bottom first. */
  lines: MapLine[];
  markers: MapMarker[];
  position?: MapPosition | null;
  camera: MapCamera;
  insets?: MapInsets;
  /** A `fit` camera takes the area in which its bbox is largest. The default is `[insets]`. */
  fitAreas?: MapInsets[];
  /** Blocks the map's own gestures, because iOS reports its camera only once it stops. */
  handles?: MapHandle[];
  onUserMove?: () => void;
  ref?: Ref<RouteMapHandle>;
}

/** Fills its parent with the platform's map when that can load, and with TileMap otherwise. */
export function RouteMap({
  routeId,
  lines,
  markers,
  position,
  camera,
  insets = NO_INSETS,
  fitAreas,
  handles,
  onUserMove,
  ref,
}: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { PlatformMap } = usePlatformComponents();
  const offlineTiles = useOfflineTiles(routeId);
  const isOffline = useIsOffline();
  const scrubPoint = useContext(ScrubPointContext);
  const [size, handleLayout] = useLayoutSize(useWindowDimensions());
  const renderer = PlatformMap && !offlineTiles && !isOffline ? 'platform' : 'tiles';
  const [{ target, viewport }, cameraActions] = useMapCamera({
    camera,
    size,
    insets,
    fitAreas,
    renderer,
  });
  useImperativeHandle(ref, () => cameraActions);

  const dots = markers.filter((marker) => marker.size === 'dot');
  const symbols = markers.filter((marker) => marker.size !== 'dot');
  const visibleSymbols = selectVisibleMarkers(
    symbols.map((marker) => styleMarker(marker, theme)),
    viewport,
  );
  const rendererProps: PlatformMapProps = {
    target,
    viewport,
    insets,
    lines: lines.map((line) => styleLine(line, theme)),
    markers: [
      ...visibleSymbols,
      ...dots.map((marker) => ({ ...styleMarker(marker, theme), livePoint: scrubPoint })),
      ...(position ? [stylePositionMarker(position, t('map.position'))] : []),
    ],
    accuracyCircle: position ? styleAccuracyCircle(position) : null,
    isDark: theme.scheme === 'dark',
    onViewportChange: cameraActions.setViewport,
    onUserMove() {
      cameraActions.markMovedByUser();
      onUserMove?.();
    },
  };

  return (
    <View role="group" aria-label={t('map.label')} style={styles.map} onLayout={handleLayout}>
      <View
        style={[styles.map, { backgroundColor: theme.tints.success }, handles && styles.locked]}
      >
        {PlatformMap && renderer === 'platform' ? (
          <PlatformMap {...rendererProps} />
        ) : (
          <TileMap {...rendererProps} tileSource={offlineTiles} />
        )}
      </View>
      {hasOutline(lines) && (
        <OutlineLabel
          markers={[...rendererProps.markers, ...(handles ?? []).map(getHandleFootprint)]}
          viewport={viewport}
          insets={insets}
        />
      )}
      {isOffline && !offlineTiles && (
        <Pill
          variant="glass"
          icon="cloud-off-outline"
          label={t('map.offline')}
          style={[styles.offlineLabel, { bottom: insets.bottom + spacing.xs }]}
        />
      )}
      {handles ? (
        <DraggableHandles handles={handles} viewport={viewport} />
      ) : (
        <View
          style={[styles.screenReaderZoom, { bottom: insets.bottom }]}
          {...getAdjustableProps({
            label: t('map.zoom'),
            min: MIN_ZOOM,
            max: MAX_ZOOM,
            value: viewport.zoom,
            valueText: viewport.zoom.toFixed(0),
            onStep: cameraActions.zoomBy,
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  screenReaderZoom: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    pointerEvents: 'box-none',
  },
  locked: { pointerEvents: 'box-only' },
  offlineLabel: { position: 'absolute', right: spacing.lg, maxWidth: '55%', pointerEvents: 'none' },
});
