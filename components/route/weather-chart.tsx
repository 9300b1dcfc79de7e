import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { fonts, radii, spacing, type Tone, useTheme } from '@/constants/theme';
import type { WeatherNormal } from '@/lib/api/generated/types.gen';
import { useFormatter } from '@/stores/use-formatter';

const PLOT_HEIGHT = 64;
const BAR_WIDTH = 9;
// Twelve columns leave no room for larger text; each column has an accessibility label.
const MAX_LABEL_FONT_SCALE = 1.15;

interface WeatherChartProps {
  weather: WeatherNormal[];
  bestMonths: number[];
}

export function WeatherChart({ weather, bestMonths }: WeatherChartProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const getY = scaleLinear(
    [Math.max(...weather.map(({ highC }) => highC)), Math.min(...weather.map(({ lowC }) => lowC))],
    [0, PLOT_HEIGHT],
  );

  return (
    <View style={styles.chart}>
      <View style={styles.columns}>
        {weather.map((normal) => (
          <MonthColumn
            key={normal.month}
            normal={normal}
            isBest={bestMonths.includes(normal.month)}
            topY={getY(normal.highC)}
            bottomY={getY(normal.lowC)}
          />
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        <LegendItem
          icon="thermometer"
          tone="textMuted"
          text={t('route.weather.temperatureLegend', { unit: format.temperatureUnit })}
        />
        <LegendItem icon="water" tone="info" text={t('route.weather.rainLegend')} />
      </View>
    </View>
  );
}

interface MonthColumnProps {
  normal: WeatherNormal;
  isBest: boolean;
  topY: number;
  bottomY: number;
}

function MonthColumn({ normal, isBest, topY, bottomY }: MonthColumnProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const format = useFormatter();
  const { month, highC, lowC, rainDays } = normal;
  const labelColor = isBest ? 'success' : 'textMuted';
  const description = t('route.weather.month', {
    month: format.formatMonth(month),
    high: format.formatTemperature(highC),
    low: format.formatTemperature(lowC),
    rainDays,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={isBest ? t('route.weather.bestMonth', { description }) : description}
      style={styles.column}
    >
      <View style={[styles.range, { marginTop: topY, marginBottom: PLOT_HEIGHT - bottomY }]}>
        <ChartLabel color={labelColor} style={isBest && styles.strong}>
          {format.getTemperatureMeasure(highC).value}°
        </ChartLabel>
        <View
          style={[
            styles.bar,
            {
              height: bottomY - topY + BAR_WIDTH,
              backgroundColor: isBest ? colors.success : colors.border,
            },
          ]}
        />
        <ChartLabel color={labelColor}>{format.getTemperatureMeasure(lowC).value}°</ChartLabel>
      </View>
      <ChartLabel color={isBest ? 'success' : 'text'} style={styles.strong}>
        {format.formatMonth(month, 'narrow')}
      </ChartLabel>
      <View style={[styles.rain, { backgroundColor: tints.info }]}>
        <ChartLabel color="info">{rainDays}</ChartLabel>
      </View>
    </View>
  );
}

function ChartLabel(textProps: AppTextProps): ReactElement {
  return (
    <AppText
      variant="caption"
      align="center"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      {...textProps}
    />
  );
}

function LegendItem({
  icon,
  tone,
  text,
}: {
  icon: IconName;
  tone: Tone;
  text: string;
}): ReactElement {
  return (
    <View style={styles.legendItem}>
      <Icon name={icon} size={14} color={tone} />
      <AppText variant="caption" color={tone} style={styles.legendText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  columns: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, gap: 6 },
  range: { alignItems: 'center', marginHorizontal: -spacing.xs, gap: spacing.xxs },
  bar: { width: BAR_WIDTH, borderRadius: radii.full },
  strong: { fontFamily: fonts.semibold },
  rain: { marginHorizontal: 1.5, paddingVertical: spacing.xxs, borderRadius: radii.full },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, maxWidth: '100%' },
  legendText: { flexShrink: 1 },
});
