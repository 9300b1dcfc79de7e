import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import {
  convertToLiveCamera,
  getLayerTransform,
  getScreenDistance,
  type LiveCamera,
} from '@/lib/map/live-camera';
import type { Viewport } from '@/lib/map/viewport';

/** In points. Native transforms are single precision, which errs by 0.06 points at this offset. */
const MAX_ANCHOR_DISTANCE = 1_000_000;

interface CameraLayerProps {
  camera: SharedValue<LiveCamera>;
  /** The viewport in whose screen coordinates `children` are drawn. */
  drawnViewport: Viewport;
  children: ReactNode;
}

/**
 * Moves its children with the camera. React and the UI thread cannot update in the same frame, so
 * one transform would jump at each redraw. Here React's transform leads from the drawing to a fixed
 * anchor, and the UI thread's from the anchor to the camera; neither depends on the other.
 */
export function CameraLayer(props: CameraLayerProps): ReactElement {
  const drawnCamera = convertToLiveCamera(props.drawnViewport);
  const [anchor, setAnchor] = useState(drawnCamera);
  if (getScreenDistance(drawnCamera, anchor) > MAX_ANCHOR_DISTANCE) setAnchor(drawnCamera);

  return <AnchoredLayer key={`${anchor.x}/${anchor.y}`} anchor={anchor} {...props} />;
}

function AnchoredLayer({
  anchor,
  camera,
  drawnViewport,
  children,
}: CameraLayerProps & { anchor: LiveCamera }): ReactElement {
  const { width, height } = drawnViewport;
  const transform = getLayerTransform(convertToLiveCamera(drawnViewport), anchor);
  const cameraStyle = useAnimatedStyle(() => ({
    transform: getLayerTransform(anchor, camera.get()),
  }));

  // Both views share one frame, so that layout rounding cannot separate their transform origins.
  const frame = { width, height, marginLeft: -width / 2, marginTop: -height / 2 };
  return (
    <Animated.View aria-hidden style={[styles.layer, frame, cameraStyle]}>
      <View style={[StyleSheet.absoluteFill, { transform }]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
});
