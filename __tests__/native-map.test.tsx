import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Profiler } from 'react';
import { Platform } from 'react-native';
import Svg from 'react-native-svg';

import { buildViewport } from '@/__tests__/support/geo-factories';
import { convertFromScreen, NO_INSETS } from '@/lib/map/viewport';
import { isNativeMapSupported, NativePlatformMap } from '@/services/native/platform-map';
import type { PlatformMapProps, StyledMarker } from '@/services/platform-map';

const mockSetCameraPosition = jest.fn();
const mockSelectAnnotation = jest.fn();
const mockFrame = { height: 800 };

jest.mock('expo-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View: HostView } = jest.requireActual('react-native');
  function View({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({
      setCameraPosition: mockSetCameraPosition,
      selectAnnotation: mockSelectAnnotation,
    }));
    return <HostView testID="expo-map" {...props} />;
  }
  const MapColorScheme = { LIGHT: 'LIGHT', DARK: 'DARK' };
  return {
    AppleMaps: { View, MapColorScheme, MapStyleElevation: { FLAT: 'FLAT' } },
    GoogleMaps: { View, MapColorScheme, MapType: { TERRAIN: 'TERRAIN' } },
  };
});
jest.mock('expo-image', () => ({ Image: { loadAsync: async (uri: string) => ({ uri }) } }));
jest.mock('react-native-safe-area-context', () => ({
  SafeAreaProvider: jest.requireActual('react-native').View,
  useSafeAreaInsets: () => ({ top: 0, right: 0, bottom: 0, left: 0 }),
  useSafeAreaFrame: () => mockFrame,
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const isIos = Platform.OS === 'ios';
const CENTER = { lat: 46, lon: 8 };
const COORDINATES = { latitude: expect.closeTo(46), longitude: expect.closeTo(8) };
/** The native zoom that shows zoom 12 in a view 400 points wide. */
const NATIVE_ZOOM = isIos ? 11.356 : 12;

function buildProps(overrides: Partial<PlatformMapProps> = {}): PlatformMapProps {
  const target = buildViewport(12, CENTER);
  return {
    target,
    viewport: target,
    insets: NO_INSETS,
    lines: [],
    markers: [],
    accuracyCircle: null,
    isDark: false,
    onViewportChange: jest.fn(),
    onUserMove: jest.fn(),
    ...overrides,
  };
}

function buildMarker(overrides: Partial<StyledMarker> = {}): StyledMarker {
  return {
    ...CENTER,
    id: 'night-0',
    label: '1',
    accessibilityLabel: 'Night 1',
    diameter: 25,
    color: '#36607f',
    borderColor: '#ffffff',
    borderWidth: 2,
    symbolColor: '#ffffff',
    symbolSize: 12,
    ...overrides,
  };
}

function getMap() {
  return screen.getByTestId('expo-map');
}

async function exportMarkerImage() {
  jest
    .spyOn(screen.UNSAFE_getByType(Svg).instance, 'toDataURL')
    .mockImplementation((callback) => (callback as (base64: string) => void)('AAAA'));
  const canvas = screen.getByTestId('marker-canvas', { includeHiddenElements: true });
  await act(async () => fireEvent(canvas, 'layout'));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockFrame.height = 800;
});

describe('isNativeMapSupported', () => {
  it.each([
    { iosVersion: '16.7', hasGoogleMapsKey: false, isExpected: false },
    { iosVersion: '17.0', hasGoogleMapsKey: false, isExpected: isIos },
    { iosVersion: '16.7', hasGoogleMapsKey: true, isExpected: !isIos },
  ])('is $isExpected for iOS $iosVersion and hasGoogleMapsKey $hasGoogleMapsKey', (testCase) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(testCase.iosVersion);
    Constants.expoConfig!.extra = { hasGoogleMapsKey: testCase.hasGoogleMapsKey };

    expect(isNativeMapSupported()).toBe(testCase.isExpected);
  });
});

describe('the camera', () => {
  it('starts at the target, in the zoom scale of the platform', () => {
    render(<NativePlatformMap {...buildProps()} />);

    expect(getMap().props.cameraPosition).toEqual({
      coordinates: COORDINATES,
      zoom: expect.closeTo(NATIVE_ZOOM),
    });
  });

  it('moves through its prop while the view starts up', () => {
    render(<NativePlatformMap {...buildProps({ target: buildViewport(5) })} />);

    screen.rerender(<NativePlatformMap {...buildProps()} />);

    expect(getMap().props.cameraPosition.coordinates).toEqual(COORDINATES);
    expect(mockSetCameraPosition).not.toHaveBeenCalled();
  });

  it('animates to a later target', () => {
    render(<NativePlatformMap {...buildProps({ target: buildViewport(5) })} />);
    act(() => jest.advanceTimersByTime(1000));

    screen.rerender(<NativePlatformMap {...buildProps()} />);

    expect(mockSetCameraPosition.mock.calls).toMatchObject([[{ coordinates: COORDINATES }]]);
  });

  it('reports where it stopped as a viewport', () => {
    const props = buildProps({ target: buildViewport(5) });
    render(<NativePlatformMap {...props} />);

    fireEvent(getMap(), 'cameraMove', {
      coordinates: { latitude: 0, longitude: 90 },
      zoom: NATIVE_ZOOM,
    });
    act(() => jest.advanceTimersByTime(200));

    expect(props.onViewportChange).toHaveBeenCalledWith({
      x: 0.75,
      y: 0.5,
      zoom: expect.closeTo(12),
      width: 400,
      height: 800,
    });
  });

  if (!isIos) {
    it('neither renders nor reports while Android sends an event for each frame', () => {
      const props = buildProps();
      const onRender = jest.fn();
      render(
        <Profiler id="map" onRender={onRender}>
          <NativePlatformMap {...props} />
        </Profiler>,
      );
      act(() => jest.advanceTimersByTime(1000));
      onRender.mockClear();

      for (let longitude = 0; longitude < 100; longitude++) {
        fireEvent(getMap(), 'cameraMove', { coordinates: { latitude: 0, longitude }, zoom: 12 });
        act(() => jest.advanceTimersByTime(16));
      }

      expect(onRender).not.toHaveBeenCalled();
      expect(props.onViewportChange).not.toHaveBeenCalled();
    });
  }

  it.each([
    { touch: 'a pan', offsets: [5, 20, 40], expectedCount: 1 },
    { touch: 'an unsteady tap', offsets: [1, 3], expectedCount: 0 },
  ])('reports $expectedCount gestures for $touch', ({ offsets, expectedCount }) => {
    const props = buildProps();
    render(<NativePlatformMap {...props} />);

    fireEvent(getMap(), 'touchStart', { nativeEvent: { pageX: 0, pageY: 0 } });
    for (const pageX of offsets) {
      fireEvent(getMap(), 'touchMove', { nativeEvent: { pageX, pageY: 0 } });
    }

    expect(props.onUserMove).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('above a sheet', () => {
  const insets = { ...NO_INSETS, bottom: 500 };
  const { lat, lon } = convertFromScreen(buildViewport(12, CENTER), { x: 200, y: 150 });

  it('keeps the logo of the platform clear of the sheet', () => {
    render(<NativePlatformMap {...buildProps({ insets })} />);

    const logoInset = isIos
      ? screen.getByTestId('apple-map-frame').props.style.marginBottom
      : getMap().props.contentPadding.bottom;
    expect(logoInset).toBe(500);
  });

  it('frames the part of the target that the sheet leaves visible', () => {
    render(<NativePlatformMap {...buildProps({ insets })} />);

    expect(getMap().props.cameraPosition).toEqual({
      coordinates: { latitude: lat, longitude: lon },
      zoom: expect.closeTo(isIos ? 12.298 : 12),
    });
  });

  it('reports a viewport that extends under the sheet', () => {
    const props = buildProps({ insets });
    render(<NativePlatformMap {...props} />);

    const coordinates = { latitude: lat, longitude: lon };
    fireEvent(getMap(), 'cameraMove', { coordinates, zoom: NATIVE_ZOOM });
    act(() => jest.advanceTimersByTime(200));

    expect(props.onViewportChange).toHaveBeenCalledWith(
      expect.objectContaining({ y: expect.closeTo(props.target.y, 7), height: 800 }),
    );
  });

  it('repeats the camera command once the native view has been resized', () => {
    const props = buildProps({ insets });
    render(<NativePlatformMap {...props} />);
    act(() => jest.advanceTimersByTime(1000));

    mockFrame.height = 300;
    screen.rerender(<NativePlatformMap {...props} />);

    expect(mockSetCameraPosition).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });
});

describe('overlays', () => {
  it('draws a casing under a line, in the width unit of the platform', () => {
    const strokes = [
      { color: '#ffffff', width: 8 },
      { color: '#b0452a', width: 4 },
    ];
    const lines = [{ id: 'route', points: [CENTER, { lat: 46.1, lon: 8 }], strokes }];

    render(<NativePlatformMap {...buildProps({ lines })} />);

    expect(getMap().props.polylines).toMatchObject([
      { color: '#ffffff', width: isIos ? 8 : 16 },
      { color: '#b0452a', width: isIos ? 4 : 8 },
    ]);
  });

  it('shares one exported image between markers that look the same', async () => {
    const markers = [buildMarker(), buildMarker({ id: 'copy' })];
    render(<NativePlatformMap {...buildProps({ markers })} />);

    await exportMarkerImage();

    const icon = { uri: 'data:image/png;base64,AAAA' };
    expect(getMap().props[isIos ? 'annotations' : 'markers']).toMatchObject([{ icon }, { icon }]);
  });

  it('passes on a press on a marker, and leaves it ready for the next', async () => {
    const onPress = jest.fn();
    render(<NativePlatformMap {...buildProps({ markers: [buildMarker({ onPress })] })} />);
    await exportMarkerImage();

    fireEvent(getMap(), isIos ? 'annotationClick' : 'markerClick', { id: 'night-0' });

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(mockSelectAnnotation).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });
});

describe('at the antimeridian', () => {
  const location = { lat: 0, lon: 181 };
  const expectedCoordinates = { longitude: expect.closeTo(-179) };

  it('wraps the longitude of the camera', () => {
    render(<NativePlatformMap {...buildProps({ target: buildViewport(12, location) })} />);

    expect(getMap().props.cameraPosition.coordinates).toMatchObject(expectedCoordinates);
  });

  it('wraps the longitude of a marker', async () => {
    render(<NativePlatformMap {...buildProps({ markers: [buildMarker(location)] })} />);

    await exportMarkerImage();

    const [marker] = getMap().props[isIos ? 'annotations' : 'markers'];
    expect(marker.coordinates).toMatchObject(expectedCoordinates);
  });

  it('draws a line as one polyline on each side', () => {
    const strokes = [{ color: '#b0452a', width: 4 }];
    const lines = [{ id: 'route', points: [{ lat: 0, lon: 179 }, location], strokes }];

    render(<NativePlatformMap {...buildProps({ lines })} />);

    expect(getMap().props.polylines).toMatchObject([
      { coordinates: [{ longitude: 179 }, { longitude: 180 }] },
      { coordinates: [{ longitude: -180 }, { longitude: -179 }] },
    ]);
  });
});
