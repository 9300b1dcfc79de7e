import { type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Landscape } from '@/lib/api/generated/types.gen';
import { buildCoverScene } from '@/lib/cover-art/cover-scene';
import { SCENE_HEIGHT, SCENE_WIDTH, type Shape } from '@/lib/cover-art/shapes';

interface CoverArtProps {
  /** Without a profile, the ridges are generated from `seed`. */
  profileM?: number[];
  landscape?: Landscape;
  /** The route's id, or any fixed name for an illustration. */
  seed: string;
  /** Sets the size and the corners. The picture is cropped to fill any aspect ratio. */
  style?: StyleProp<ViewStyle>;
}

function CoverShape({
  path,
  color,
  opacity = 1,
  bottomColor = color,
  bottomOpacity = opacity,
}: Shape): ReactElement {
  const gradientId = useId();
  if (bottomColor === color && bottomOpacity === opacity) {
    return <Path d={path} fill={color} fillOpacity={opacity} />;
  }
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={opacity} />
          <Stop offset="1" stopColor={bottomColor} stopOpacity={bottomOpacity} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}

export function CoverArt({
  profileM,
  landscape = 'mountains',
  seed,
  style,
}: CoverArtProps): ReactElement {
  const shapes = buildCoverScene(profileM ?? [], landscape, seed);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        {shapes.map((shape, index) => (
          <CoverShape key={index} {...shape} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
