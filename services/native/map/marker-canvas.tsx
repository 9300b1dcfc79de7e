import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Image, type ImageRef } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Text } from 'react-native-svg';

import { fonts } from '@/constants/theme';
import type { MarkerAppearance } from '@/services/platform-map';

/** iOS stretches every annotation icon to this many points. */
const CANVAS_SIZE = 50;
const CENTER = CANVAS_SIZE / 2;
/** From the centre of a digit or an icon down to its baseline, as a share of the font size. */
const BASELINE_RATIO = 0.37;

interface MarkerCanvasProps {
  appearance: MarkerAppearance;
  /** Called with null when the image could not be made. */
  onExport: (image: ImageRef | null) => void;
}

/** Draws a marker and exports it as an image, because expo-maps cannot show a view. */
export function MarkerCanvas({ appearance, onExport }: MarkerCanvasProps): ReactElement {
  const { diameter, color, borderColor, borderWidth, symbolColor, symbolSize, icon } = appearance;
  const svgRef = useRef<Svg>(null);

  function exportImage(): void {
    // iOS needs the size in points. Android would read it as pixels, and knows its own.
    const size = Platform.select({ ios: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
    svgRef.current?.toDataURL((base64) => {
      Image.loadAsync(`data:image/png;base64,${base64}`).then(onExport, () => onExport(null));
    }, size);
  }

  return (
    <View aria-hidden testID="marker-canvas" style={styles.canvas} onLayout={exportImage}>
      <Svg ref={svgRef} width={CANVAS_SIZE} height={CANVAS_SIZE}>
        <Circle cx={CENTER} cy={CENTER} r={diameter / 2} fill={borderColor} />
        <Circle cx={CENTER} cy={CENTER} r={diameter / 2 - borderWidth} fill={color} />
        {symbolSize > 0 && (
          <Text
            x={CENTER}
            y={CENTER + symbolSize * BASELINE_RATIO}
            textAnchor="middle"
            fill={symbolColor}
            fontFamily={icon ? MaterialCommunityIcons.getFontFamily() : fonts.bold}
            fontSize={symbolSize}
          >
            {icon
              ? String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[icon]))
              : appearance.label}
          </Text>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android exports a view only after drawing it, so it lies on screen, under the map and the sheet.
  canvas: { position: 'absolute', left: 0, bottom: 0 },
});
