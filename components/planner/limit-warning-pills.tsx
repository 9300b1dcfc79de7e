import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/pill';
import { spacing } from '@/constants/theme';
import type { LimitWarning } from '@/lib/plan/stage-warnings';
import { useFormatter } from '@/stores/use-formatter';

/** A smaller excess would round to "0 km over your limit". */
const MIN_DISPLAYED_EXCESS_KM = 0.1;

export function LimitWarningPills({ warnings }: { warnings: LimitWarning[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormatter();

  function formatWarning(warning: LimitWarning): string {
    if (warning.limit === 'ascent') {
      return t('planner.stage.overAscent', { ascent: format.formatElevation(warning.excessM) });
    }
    const distance = format.formatDistance(Math.max(warning.excessKm, MIN_DISPLAYED_EXCESS_KM));
    return t('planner.stage.overDistance', { distance });
  }

  if (warnings.length === 0) return null;
  return (
    <View style={styles.pills}>
      {warnings.map((warning) => (
        <Pill
          key={warning.limit}
          label={formatWarning(warning)}
          tone="warning"
          icon="alert-outline"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});
