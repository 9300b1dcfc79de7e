import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { getAdjustableProps } from '@/components/map/adjustable-props';
import type { MapHandle } from '@/components/map/map-types';
import { PinnedView } from '@/components/map/pinned-view';
import { useHandleDrag } from '@/components/map/use-handle-drag';
import { useLiveCamera } from '@/components/map/use-live-camera';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { radii, shadows, useTheme } from '@/constants/theme';
import { getPointAtKm } from '@/lib/geo/line-queries';
import type { LiveCamera } from '@/lib/map/live-camera';
import { buildHandlePath } from '@/lib/map/snap-handle';
import type { Viewport } from '@/lib/map/viewport';
import type { MarkerFootprint } from '@/lib/map/visible-markers';

const TOUCH_AREA_SIZE = 52;
const KNOB_SIZE = 38;

interface DraggableHandlesProps {
  handles: MapHandle[];
  viewport: Viewport;
}

export function getHandleFootprint({ line, km }: MapHandle): MarkerFootprint {
  return { ...getPointAtKm(line, km), diameter: KNOB_SIZE };
}

/** Draws the handles over either renderer, from the viewport that it reports. */
export function DraggableHandles({ handles, viewport }: DraggableHandlesProps): ReactElement {
  const camera = useLiveCamera(viewport);
  return (
    <>
      {handles.map((handle) => (
        <DraggableHandle key={handle.id} handle={handle} viewport={viewport} camera={camera} />
      ))}
    </>
  );
}

interface DraggableHandleProps {
  handle: MapHandle;
  viewport: Viewport;
  camera: SharedValue<LiveCamera>;
}

function DraggableHandle({ handle, viewport, camera }: DraggableHandleProps): ReactElement {
  const { colors } = useTheme();
  // `rangeKm` is a new object after each report; its values keep `path` memoised during a drag.
  const { startKm, endKm } = handle.rangeKm;
  const path = buildHandlePath(handle.line, { startKm, endKm }, viewport);
  const { gesture, livePoint, isDragging } = useHandleDrag(handle, path, viewport);

  return (
    <PinnedView
      location={getPointAtKm(handle.line, handle.km)}
      livePoint={livePoint}
      camera={camera}
      size={TOUCH_AREA_SIZE}
    >
      <GestureDetector gesture={gesture}>
        <View
          style={styles.touchArea}
          {...getAdjustableProps({
            label: handle.accessibilityLabel,
            min: startKm,
            max: endKm,
            value: handle.km,
            valueText: handle.valueText,
            onStep: handle.onStep,
          })}
        >
          <View style={[styles.halo, { backgroundColor: colors[handle.tone] }]} />
          <View
            style={[
              styles.knob,
              { backgroundColor: colors[handle.tone], borderColor: colors.onPrimary },
              isDragging && styles.draggedKnob,
            ]}
          >
            <Icon name={handle.icon} size={21} color="onPrimary" />
          </View>
          {isDragging && (
            <View style={styles.valueLabel}>
              <Pill variant="glass" label={handle.valueText} />
            </View>
          )}
        </View>
      </GestureDetector>
    </PinnedView>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    width: TOUCH_AREA_SIZE,
    height: TOUCH_AREA_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.full, opacity: 0.18 },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
  draggedKnob: { transform: [{ scale: 1.18 }] },
  valueLabel: {
    position: 'absolute',
    bottom: TOUCH_AREA_SIZE + 12,
    width: 200,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
