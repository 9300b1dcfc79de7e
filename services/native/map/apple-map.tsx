import { AppleMaps } from 'expo-maps';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { convertFromAppleCamera, convertToAppleCamera } from '@/lib/map/native-camera';
import {
  buildCircles,
  buildPolylines,
  convertToCoordinates,
  parseCameraEvent,
  pressMarker,
  type NativeMapProps,
} from '@/services/native/map/native-map-props';
import { useNativeCamera } from '@/services/native/map/use-native-camera';

const UI_SETTINGS: AppleMaps.MapUISettings = {
  compassEnabled: false,
  myLocationButtonEnabled: false,
  scaleBarEnabled: false,
  togglePitchEnabled: false,
};

/** Shows the part of `target` above `insets.bottom`, where its parent must end. */
export function AppleMap({
  target,
  viewport,
  insets,
  lines,
  markers,
  accuracyCircle,
  isDark,
  onViewportChange,
}: NativeMapProps): ReactElement {
  // SwiftUI draws the map under the system bars, but frames its camera inside the safe area.
  const safeArea = useSafeAreaInsets();
  const padding = { ...safeArea, bottom: Math.max(safeArea.bottom, insets.bottom) };
  const { height: nativeHeight } = useSafeAreaFrame();
  const mapRef = useRef<AppleMaps.MapView>(null);
  const cameraPosition = useNativeCamera(
    target,
    convertToAppleCamera(target, padding),
    (position) => mapRef.current?.setCameraPosition(position),
    nativeHeight,
  );

  function handleAnnotationClick({ id }: AppleMaps.Annotation): void {
    pressMarker(markers, id);
    // The event comes from a change of selection, so a selected marker would ignore its next tap.
    mapRef.current?.selectAnnotation(undefined, { moveCamera: false });
  }

  return (
    <AppleMaps.View
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      cameraPosition={cameraPosition}
      colorScheme={isDark ? AppleMaps.MapColorScheme.DARK : AppleMaps.MapColorScheme.LIGHT}
      uiSettings={UI_SETTINGS}
      properties={{ elevation: AppleMaps.MapStyleElevation.FLAT, selectionEnabled: false }}
      polylines={buildPolylines(lines, viewport, 1)}
      circles={buildCircles(accuracyCircle)}
      annotations={markers.map((marker) => ({
        id: marker.id,
        coordinates: convertToCoordinates(marker),
        icon: marker.image,
        backgroundColor: marker.color,
      }))}
      onAnnotationClick={handleAnnotationClick}
      onCameraMove={(event) =>
        onViewportChange(convertFromAppleCamera(parseCameraEvent(event), target, padding))
      }
    />
  );
}
