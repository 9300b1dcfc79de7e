import Constants from 'expo-constants';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Point } from '@/lib/map/viewport';
import { AppleMap } from '@/services/native/map/apple-map';
import { GoogleMap } from '@/services/native/map/google-map';
import { useMarkerImages } from '@/services/native/map/use-marker-images';
import type { PlatformMapProps } from '@/services/platform-map';

/** expo-maps draws nothing on earlier versions. */
const MIN_IOS_VERSION = 17;
/** In points. A touch that moves less than this is a tap. */
const MIN_PAN_DISTANCE = 8;

/** On Android, mounting a map without an API key crashes the app. */
export function isNativeMapSupported(): boolean {
  return Platform.OS === 'ios'
    ? parseInt(Platform.Version, 10) >= MIN_IOS_VERSION
    : Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

export function NativePlatformMap({ markers, ...mapProps }: PlatformMapProps): ReactElement {
  const { imageMarkers, canvases } = useMarkerImages(markers);
  const touchOrigin = useRef<Point>(null);

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    touchOrigin.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
  }

  function handleTouchMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const origin = touchOrigin.current;
    if (!origin || Math.hypot(pageX - origin.x, pageY - origin.y) < MIN_PAN_DISTANCE) return;
    touchOrigin.current = null;
    mapProps.onUserMove();
  }

  // A camera event does not say whether a gesture caused it, so the touches are watched here.
  return (
    <View style={styles.map} onTouchStart={handleTouchStart} onTouchMove={handleTouchMove}>
      {canvases}
      {Platform.OS === 'ios' ? (
        // Apple's logo and Legal link must stay visible, and expo-maps cannot inset them, so the
        // view ends at the sheet. The provider measures this view's own frame and safe area.
        <SafeAreaProvider testID="apple-map-frame" style={{ marginBottom: mapProps.insets.bottom }}>
          <AppleMap {...mapProps} markers={imageMarkers} />
        </SafeAreaProvider>
      ) : (
        <GoogleMap {...mapProps} markers={imageMarkers} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
