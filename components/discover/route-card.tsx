import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteCover } from '@/components/route/route-cover';
import { RoutePills } from '@/components/route/route-pills';
import { SaveRouteButton } from '@/components/route/save-route-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { CheckMark } from '@/components/ui/check-mark';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { PillRow } from '@/components/ui/pill-row';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/constants/theme';
import type { Route } from '@/lib/api/generated/types.gen';
import { formatElevationChange, formatLocation } from '@/lib/catalog/route-labels';
import { useFormatter } from '@/stores/use-formatter';

interface RouteCardProps {
  route: Route;
  score: number;
  /** Defined in compare mode, where the card is a checkbox. */
  isChecked?: boolean;
  onPress: (routeId: string) => void;
}

export function RouteCard({ route, score, isChecked, onPress }: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormatter();
  const isSelectable = isChecked !== undefined;
  const ascent = formatElevationChange(format, route, route.ascentM);

  return (
    <View style={styles.container}>
      <Card
        isPadded={false}
        role={isSelectable ? 'checkbox' : 'link'}
        aria-checked={isChecked}
        onPress={() => onPress(route.id)}
      >
        <RouteCover route={route} style={styles.cover} />
        <View style={styles.body}>
          <View>
            <AppText variant="heading">{route.name}</AppText>
            <AppText variant="secondary" color="textMuted">
              {formatLocation(format, route)}
            </AppText>
          </View>
          <View style={styles.stats}>
            <CardStat
              icon="calendar-blank-outline"
              text={t('common.dayCount', { count: route.days })}
            />
            <CardStat icon="map-marker-distance" text={format.formatDistance(route.distanceKm)} />
            <CardStat
              icon="arrow-top-right"
              text={ascent}
              label={`${t('common.ascent')} ${ascent}`}
            />
          </View>
          <RoutePills route={route} />
        </View>
        <View style={styles.coverPills}>
          <PillRow>
            <Pill variant="glass" label={t('discover.match', { score: Math.round(score) })} />
            {route.isSample && <Pill variant="glass" label={t('route.sample')} />}
          </PillRow>
        </View>
        {isSelectable && (
          <View style={[styles.corner, styles.check, { backgroundColor: colors.glass }]}>
            <CheckMark isChecked={isChecked} />
          </View>
        )}
        {isChecked && (
          <View
            style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.primary }]}
          />
        )}
      </Card>
      {!isSelectable && (
        <View style={styles.corner}>
          <SaveRouteButton route={route} />
        </View>
      )}
    </View>
  );
}

function CardStat({
  icon,
  text,
  label,
}: {
  icon: IconName;
  text: string;
  label?: string;
}): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.stat}>
      <Icon name={icon} size={17} color="textMuted" />
      <AppText variant="label">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: 14 },
  cover: { width: '100%', aspectRatio: 2.6 },
  body: { gap: 10, padding: spacing.lg, paddingTop: spacing.md },
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  stat: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  coverPills: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: TOUCH_TARGET_SIZE + spacing.lg,
  },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  check: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outline: {
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: 2.5,
    pointerEvents: 'none',
  },
});
