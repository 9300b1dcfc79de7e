import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { getAdjustableProps } from '@/components/map/adjustable-props';
import type { MapHandle } from '@/components/map/map-types';
import { PinnedView } from '@/components/map/pinned-view';
import { useLiveCamera } from '@/components/map/use-live-camera';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { radii, shadows, useTheme } from '@/constants/theme';
import { getPointAtKm } from '@/lib/geo/line-queries';
import { snapHandle } from '@/lib/map/snap-handle';
import { convertToScreen, getMetresPerPoint, type Viewport } from '@/lib/map/viewport';
import { useServices } from '@/stores/stores-context';

const TOUCH_AREA_SIZE = 52;
const KNOB_SIZE = 38;
const DROP_TOLERANCE = 10;

interface DraggableHandlesProps {
  handles: MapHandle[];
  viewport: Viewport;
}

/** Draws the handles over either renderer, from the viewport that it reports. */
export function DraggableHandles({ handles, viewport }: DraggableHandlesProps): ReactElement {
  const camera = useLiveCamera(viewport);
  return (
    <>
      {handles.map((handle) => (
        <PinnedView
          key={handle.id}
          location={getPointAtKm(handle.line, handle.km)}
          camera={camera}
          size={TOUCH_AREA_SIZE}
        >
          <HandleKnob handle={handle} viewport={viewport} />
        </PinnedView>
      ))}
    </>
  );
}

function HandleKnob({ handle, viewport }: { handle: MapHandle; viewport: Viewport }): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  /** From the finger's window position to the handle's position in the map. */
  const grabOffset = useSharedValue({ x: 0, y: 0 });

  function getKmAtFinger(absoluteX: number, absoluteY: number): number {
    const { x, y } = grabOffset.get();
    return snapHandle(handle, { x: absoluteX + x, y: absoluteY + y }, viewport);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      const { x, y } = convertToScreen(viewport, getPointAtKm(handle.line, handle.km));
      grabOffset.set({ x: x - absoluteX, y: y - absoluteY });
      setIsDragging(true);
      haptics.play('selection');
    })
    .onUpdate(({ absoluteX, absoluteY }) => handle.onDrag(getKmAtFinger(absoluteX, absoluteY)))
    .onEnd(({ absoluteX, absoluteY }) => {
      const toleranceKm = (DROP_TOLERANCE * getMetresPerPoint(viewport)) / 1000;
      haptics.play('impact');
      handle.onDrop(getKmAtFinger(absoluteX, absoluteY), toleranceKm);
    })
    .onFinalize(() => setIsDragging(false));

  return (
    <GestureDetector gesture={drag}>
      <View
        style={styles.touchArea}
        {...getAdjustableProps({
          label: handle.accessibilityLabel,
          min: handle.rangeKm.startKm,
          max: handle.rangeKm.endKm,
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
