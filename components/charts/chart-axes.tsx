import { Fragment, type ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';

import { typography, useTheme } from '@/constants/theme';
import { getDistanceTicks } from '@/lib/charts/axes';
import type { ChartScales } from '@/lib/charts/chart-geometry';
import { useFormatter } from '@/stores/use-formatter';

const MIN_DISTANCE_TICK_GAP = 40;
const LABEL_GAP = 8;

interface ChartAxesProps {
  scales: ChartScales;
  /** In the hiker's units. */
  elevationTicks: number[];
}

export function ChartAxes({ scales: { x, y }, elevationTicks }: ChartAxesProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormatter();
  const { fontFamily, fontSize } = typography.caption;
  const [left, right] = x.range();
  const [, distanceKm] = x.domain();
  const distanceLabelY = y.range()[0] + LABEL_GAP + fontSize - 2;
  const distanceTicks = getDistanceTicks(
    format.convertFromKm(distanceKm),
    (right - left) / MIN_DISTANCE_TICK_GAP,
  );

  return (
    <G fill={colors.textMuted} fontFamily={fontFamily} fontSize={fontSize}>
      {elevationTicks.map((tick) => {
        const tickY = y(format.convertToM(tick));
        return (
          <Fragment key={tick}>
            <Line x1={left} x2={right} y1={tickY} y2={tickY} stroke={colors.border} />
            <Text x={left - LABEL_GAP} y={tickY + fontSize / 3} textAnchor="end">
              {format.formatNumber(tick)}
            </Text>
          </Fragment>
        );
      })}
      {distanceTicks.map((tick) => (
        <Text
          key={tick}
          x={x(format.convertToKm(tick))}
          y={distanceLabelY}
          textAnchor={tick === 0 ? 'start' : 'middle'}
        >
          {format.formatNumber(tick, 3)}
        </Text>
      ))}
      <Text x={right} y={distanceLabelY} textAnchor="end">
        {format.formatDistance(distanceKm)}
      </Text>
    </G>
  );
}
