import type {
  MapLine,
  MapLineStyle,
  MapMarker,
  MapMarkerSize,
  MapPosition,
} from '@/components/map/map-types';
import type { Theme } from '@/constants/theme';
import type { MapStroke, StyledCircle, StyledLine, StyledMarker } from '@/services/platform-map';

/** The blue dot with a white ring that both platforms use for the device's position. */
const POSITION_COLOR = '#3b8df2';
const POSITION_BORDER_COLOR = '#ffffff';

const MARKER_DIAMETERS: Record<MapMarkerSize, number> = {
  dot: 16,
  small: 22,
  medium: 25,
  large: 32,
};

function getLineStrokes(style: MapLineStyle, { colors }: Theme): MapStroke[] {
  const casingColor = `${colors.onPrimary}d9`;
  switch (style) {
    case 'route':
      return [
        { color: casingColor, width: 7.5 },
        { color: colors.primary, width: 4 },
      ];
    case 'muted':
      return [
        { color: casingColor, width: 6.5 },
        { color: colors.controlBorder, width: 3.5 },
      ];
    case 'outline':
      return [
        { color: `${colors.primary}40`, width: 16 },
        { color: `${colors.primary}8c`, width: 6 },
      ];
    case 'track':
      return [
        { color: casingColor, width: 5.5 },
        { color: POSITION_COLOR, width: 3 },
      ];
    case 'guide':
      return [{ color: colors.text, width: 2 }];
  }
}

export function styleLine({ id, points, style }: MapLine, theme: Theme): StyledLine {
  return { id, points, strokes: getLineStrokes(style, theme) };
}

export function styleMarker(
  { tone, size = 'medium', ...marker }: MapMarker,
  { colors }: Theme,
): StyledMarker {
  const diameter = MARKER_DIAMETERS[size];
  const labelRatio = (marker.label?.length ?? 0) > 2 ? 0.36 : 0.46;
  return {
    ...marker,
    diameter,
    color: colors[tone],
    borderColor: colors.onPrimary,
    borderWidth: 2,
    symbolColor: colors.onPrimary,
    symbolSize: Math.round(diameter * (marker.icon ? 0.58 : labelRatio)),
  };
}

export function stylePositionMarker(
  { lat, lon }: MapPosition,
  accessibilityLabel: string,
): StyledMarker {
  return {
    id: 'position',
    lat,
    lon,
    accessibilityLabel,
    diameter: 20,
    color: POSITION_COLOR,
    borderColor: POSITION_BORDER_COLOR,
    borderWidth: 3,
    symbolColor: POSITION_BORDER_COLOR,
    symbolSize: 0,
  };
}

export function styleAccuracyCircle({ lat, lon, accM }: MapPosition): StyledCircle | null {
  return accM === null ? null : { lat, lon, radiusM: accM, color: `${POSITION_COLOR}38` };
}
