import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing, type Tone } from '@/constants/theme';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
  tone?: Tone;
}

interface StatRowProps {
  stats: Stat[];
  size?: 'regular' | 'large';
  style?: StyleProp<ViewStyle>;
}

export function StatRow({ stats, size = 'regular', style }: StatRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {stats.map(({ label, value, unit = '', tone }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value} ${unit}`.trim()}>
          <View style={styles.measure}>
            <AppText variant={size === 'large' ? 'largeStat' : 'stat'} color={tone}>
              {value}
            </AppText>
            {unit ? (
              <AppText variant="secondaryStrong" color="textMuted">
                {unit}
              </AppText>
            ) : null}
          </View>
          <AppText variant="secondary" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  measure: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
