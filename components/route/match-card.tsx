import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { TitledCard } from '@/components/ui/titled-card';
import { spacing } from '@/constants/theme';
import type { Route } from '@/lib/api/generated/types.gen';
import {
  computeMatchScore,
  getDaysOutsideRange,
  getMatchReasons,
  type MatchReason,
} from '@/lib/catalog/match-score';
import { formatDayRange } from '@/lib/catalog/route-labels';
import { useFormatter } from '@/stores/use-formatter';
import { usePreferences } from '@/stores/use-preferences';

const RESULT_ICONS = {
  full: { name: 'check-circle', color: 'success' },
  partial: { name: 'circle-half-full', color: 'warning' },
  none: { name: 'close-circle-outline', color: 'danger' },
} as const;

export function MatchCard({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const preferences = usePreferences();
  const score = Math.round(computeMatchScore(route, preferences));

  function describeDays(): string {
    const offset = getDaysOutsideRange(route, preferences);
    if (offset === 0) return t('route.match.daysWithin', { range: formatDayRange(t, preferences) });
    return t(offset > 0 ? 'route.match.daysLonger' : 'route.match.daysShorter', {
      count: Math.abs(offset),
    });
  }

  function describeSeason(): string {
    const months = preferences.months.filter((month) => route.bestMonths.includes(month));
    return months.length > 0
      ? t('route.match.inSeason', { months: format.formatMonthRanges(months) })
      : t('route.match.outOfSeason', { months: format.formatMonthRanges(preferences.months) });
  }

  function describeLandscapes(): string {
    const names = route.landscapes
      .filter((landscape) => preferences.landscapes.includes(landscape))
      .map((landscape) => t(`common.landscape.${landscape}`).toLowerCase());
    return names.length > 0
      ? t('route.match.landscapes', { names: names.join(', ') })
      : t('route.match.noLandscapes');
  }

  function describeReason({ criterion, result }: MatchReason): string {
    if (criterion === 'days') return describeDays();
    if (criterion === 'season') return describeSeason();
    if (criterion === 'landscapes') return describeLandscapes();
    return t(`route.match.${criterion}${result === 'full' ? 'Within' : 'Above'}`);
  }

  return (
    <TitledCard
      title={t('route.match.title')}
      trailing={<Pill tone="primary" label={t('discover.match', { score })} />}
    >
      <View style={styles.reasons}>
        {getMatchReasons(route, preferences).map((reason) => (
          <View key={reason.criterion} style={styles.reason}>
            <Icon {...RESULT_ICONS[reason.result]} />
            <AppText style={styles.text}>{describeReason(reason)}</AppText>
          </View>
        ))}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.sm },
  reason: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
