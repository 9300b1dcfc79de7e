import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/constants/theme';
import { buildGridPath } from '@/lib/map/grid-path';
import { buildLinePath } from '@/lib/map/line-path';
import type { Viewport } from '@/lib/map/viewport';
import type { StyledLine } from '@/services/platform-map';

interface LineLayerProps {
  lines: StyledLine[];
  viewport: Viewport;
  hasGrid: boolean;
}

/** Android allocates a bitmap for a whole SVG, so there is one, and it only covers `viewport`. */
export function LineLayer({ lines, viewport, hasGrid }: LineLayerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={viewport.width} height={viewport.height}>
      {hasGrid && (
        <Path
          testID="map-grid"
          d={buildGridPath(viewport)}
          stroke={colors.controlBorder}
          strokeOpacity={0.22}
        />
      )}
      {lines.map((line) => (
        <LinePaths key={line.id} {...line} viewport={viewport} />
      ))}
    </Svg>
  );
}

function LinePaths({
  id,
  points,
  strokes,
  viewport,
}: StyledLine & { viewport: Viewport }): ReactElement | null {
  const path = buildLinePath(points, viewport);
  return path ? <StrokedPath testID={`map-line-${id}`} path={path} strokes={strokes} /> : null;
}

interface StrokedPathProps extends Pick<StyledLine, 'strokes'> {
  testID: string;
  path: string;
}

function StrokedPath({ testID, path, strokes }: StrokedPathProps): ReactElement {
  return (
    <>
      {strokes.map(({ color, width }, index) => (
        <Path
          key={index}
          testID={testID}
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}
