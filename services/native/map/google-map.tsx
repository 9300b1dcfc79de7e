import { GoogleMaps, type CameraMoveEvent } from 'expo-maps';
import { useEffect, useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';

import { convertToGoogleCamera } from '@/lib/map/native-camera';
import { centerViewport, MAX_ZOOM, MIN_ZOOM } from '@/lib/map/viewport';
import {
  buildCircles,
  buildPolylines,
  convertToCoordinates,
  parseCameraEvent,
  pressMarker,
  type NativeMapProps,
} from '@/services/native/map/native-map-props';
import { useNativeCamera } from '@/services/native/map/use-native-camera';
import { CAMERA_ANIMATION_MS } from '@/services/platform-map';

/** The view reports every frame of a move, even with no listener. This pause marks the end. */
const CAMERA_IDLE_MS = 120;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const UI_SETTINGS: GoogleMaps.MapUISettings = {
  compassEnabled: false,
  indoorLevelPickerEnabled: false,
  mapToolbarEnabled: false,
  myLocationButtonEnabled: false,
  rotationGesturesEnabled: false,
  tiltGesturesEnabled: false,
  zoomControlsEnabled: false,
};

export function GoogleMap({
  target,
  viewport,
  insets,
  lines,
  markers,
  accuracyCircle,
  isDark,
  onViewportChange,
}: NativeMapProps): ReactElement {
  const mapRef = useRef<GoogleMaps.MapView>(null);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cameraPosition = useNativeCamera(
    target,
    convertToGoogleCamera(target, insets),
    (position) => mapRef.current?.setCameraPosition({ ...position, duration: CAMERA_ANIMATION_MS }),
  );
  useEffect(() => () => clearTimeout(idleTimer.current), []);

  function handleCameraMove(event: CameraMoveEvent): void {
    const { center, zoom } = parseCameraEvent(event);
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(
      () => onViewportChange(centerViewport(center, zoom, target, insets)),
      CAMERA_IDLE_MS,
    );
  }

  return (
    <GoogleMaps.View
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      cameraPosition={cameraPosition}
      // The padding keeps Google's logo above the sheet, as its terms require.
      contentPadding={{
        start: insets.left,
        top: insets.top,
        end: insets.right,
        bottom: insets.bottom,
      }}
      colorScheme={isDark ? GoogleMaps.MapColorScheme.DARK : GoogleMaps.MapColorScheme.LIGHT}
      uiSettings={UI_SETTINGS}
      properties={{
        mapType: GoogleMaps.MapType.TERRAIN,
        minZoomPreference: MIN_ZOOM,
        maxZoomPreference: MAX_ZOOM,
      }}
      // Android measures line widths in physical pixels.
      polylines={buildPolylines(lines, viewport, PixelRatio.get())}
      circles={buildCircles(accuracyCircle)}
      markers={markers.map((marker, index) => ({
        id: marker.id,
        coordinates: convertToCoordinates(marker),
        icon: marker.image,
        title: marker.accessibilityLabel,
        showCallout: false,
        anchor: CENTER_ANCHOR,
        zIndex: index,
      }))}
      onMarkerClick={({ id }) => pressMarker(markers, id)}
      onCameraMove={handleCameraMove}
    />
  );
}
