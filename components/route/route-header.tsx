import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoutePills } from '@/components/route/route-pills';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Pill } from '@/components/ui/pill';
import { type Stat, StatRow } from '@/components/ui/stat-row';
import { useIsNarrowScreen } from '@/components/ui/use-is-narrow-screen';
import { getTitleVariant, spacing } from '@/constants/theme';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { formatLocation, getElevationChangeMeasure } from '@/lib/catalog/route-labels';
import { joinDetails } from '@/lib/format/join-details';
import { useFormatter } from '@/stores/use-formatter';

export function RouteHeader({ route }: { route: LoadedRoute }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const isCustom = route.source === 'custom';
  // A narrow screen fits three stats. PoiSection also shows the hut count.
  const hasHutStat = !useIsNarrowScreen() && route.hutCount > 0;
  const stats: Stat[] = [
    {
      label: t('route.duration'),
      value: String(route.days),
      unit: t('route.dayUnit', { count: route.days }),
    },
    { label: t('common.distance'), ...format.getDistanceMeasure(route.distanceKm) },
    { label: t('common.ascent'), ...getElevationChangeMeasure(format, route, route.ascentM) },
    ...(hasHutStat ? [{ label: t('route.huts'), value: String(route.hutCount) }] : []),
  ];

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant={getTitleVariant(route.name)}>
          {route.name}
        </AppText>
        <AppText color="textMuted">
          {joinDetails([
            isCustom ? t('route.ownTrek') : formatLocation(format, route),
            t(route.isLoop ? 'route.loop' : 'route.oneWay'),
          ])}
        </AppText>
      </View>
      {!isCustom && (
        <RoutePills route={route}>
          {route.isSample && <Pill tone="neutral" label={t('route.sample')} />}
        </RoutePills>
      )}
      <StatRow stats={stats} />
      {route.deleted && <Banner role="note" tone="warning" message={t('route.deletedNote')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  titles: { gap: spacing.xxs },
});
