import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile } from '@/components/charts/elevation-profile';
import { OverviewTitle } from '@/components/navigate/overview-title';
import { useDateLabel } from '@/components/navigate/use-date-label';
import type { GuidedPlan } from '@/components/navigate/use-guided-plan';
import { OfflineMapPill } from '@/components/offline/offline-map-pill';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { POI_STYLES } from '@/components/ui/poi-style';
import { StatRow, type Stat } from '@/components/ui/stat-row';
import { spacing, type Tone } from '@/constants/theme';
import { isAscentApproximate } from '@/lib/catalog/ascent-precision';
import { joinDetails } from '@/lib/format/join-details';
import { UNKNOWN_MEASURE, type Measure } from '@/lib/format/measure-formatter';
import { formatDayTitle } from '@/lib/navigation/navigation-text';
import { useFormatter } from '@/stores/use-formatter';
import { useToday } from '@/stores/use-today';

interface DayOverviewProps extends GuidedPlan {
  isStarted: boolean;
  onChangeDay?: () => void;
  onScrub: (km: number | null) => void;
}

interface IconLabelProps {
  icon: IconName;
  label: string;
  iconTone?: Tone;
  isWarning?: boolean;
}

function IconLabel({
  icon,
  label,
  iconTone = 'textMuted',
  isWarning,
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.iconLabel}>
      <Icon name={icon} size={16} color={isWarning ? 'warning' : iconTone} />
      <AppText
        variant={isWarning ? 'secondaryStrong' : 'secondary'}
        color={isWarning ? 'warning' : 'textMuted'}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** The part of the sheet that is visible at its middle height. */
export function DayOverview({
  loadedPlan: { plan, planRoute, days },
  guidance,
  isStarted,
  onChangeDay,
  onScrub,
}: DayOverviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const today = useToday();
  const { day, nextWater, nextHut, sunsetMs } = guidance;
  const dateLabel = useDateLabel(day);
  const isWalkedToday = isStarted || day.date === today;
  const sunsetTime = isWalkedToday && sunsetMs !== null ? format.formatTime(sunsetMs) : null;
  const isLate = sunsetTime !== null && guidance.isArrivalAfterSunset;

  function getAscentMeasure(): Measure {
    if (!planRoute.line.hasElevation) return UNKNOWN_MEASURE;
    const isApproximate = isAscentApproximate(planRoute);
    return format.getElevationMeasure(guidance.remainingAscentM, { isApproximate });
  }

  const distanceMeasure = format.getDistanceMeasure(guidance.remainingKm);
  const stats: Stat[] = isStarted
    ? [
        { label: t('navigation.toGo'), ...distanceMeasure },
        { label: t('navigation.stillToClimb'), ...getAscentMeasure() },
        {
          label: t('navigation.arrival'),
          value: format.formatTime(guidance.arrivalMs),
          tone: isLate ? 'warning' : undefined,
        },
      ]
    : [
        { label: t('common.distance'), ...distanceMeasure },
        { label: t('common.ascent'), ...getAscentMeasure() },
        { label: t('common.walkingTime'), ...format.getDurationMeasure(guidance.remainingSec) },
      ];

  const nextPoi = guidance.isDayFinished ? null : (nextWater ?? nextHut);
  const nextDay = guidance.isDayFinished ? days.at(day.stageIndex + 1) : undefined;
  const offlineMapPill = <OfflineMapPill routeId={planRoute.routeId} />;

  return (
    <>
      <OverviewTitle
        title={formatDayTitle(day, t)}
        subtitle={isStarted ? undefined : joinDetails([dateLabel, plan.title])}
        pill={isStarted && offlineMapPill}
        onChangeDay={onChangeDay}
      />
      <StatRow size="large" stats={stats} />
      {planRoute.line.hasElevation && (
        <ElevationProfile
          variant="compact"
          line={planRoute.line}
          startKm={day.stage.startKm}
          endKm={day.stage.endKm}
          positionKm={isStarted ? Math.min(guidance.routeKm, day.stage.endKm) : null}
          onScrub={onScrub}
        />
      )}
      <View style={styles.details}>
        {isStarted && !guidance.isDayFinished && (
          <IconLabel
            icon="timer-outline"
            label={t('navigation.timeToGo', {
              duration: format.formatDuration(guidance.remainingSec),
            })}
          />
        )}
        {nextDay && (
          <IconLabel
            icon="calendar-arrow-right"
            label={t('navigation.nextDay', {
              number: nextDay.dayNumber,
              distance: format.formatDistance(nextDay.distanceKm),
            })}
          />
        )}
        {nextPoi && (
          <IconLabel
            icon={POI_STYLES[nextWater ? 'water' : 'hut'].icon}
            iconTone="info"
            label={t(nextWater ? 'navigation.waterIn' : 'navigation.hutIn', {
              distance: format.formatShortDistance(nextPoi.distanceKm * 1000),
            })}
          />
        )}
        {!isStarted && <View>{offlineMapPill}</View>}
        {isStarted && sunsetTime && !isLate && (
          <IconLabel icon="weather-sunset" label={t('navigation.sunsetAt', { time: sunsetTime })} />
        )}
      </View>
      {isLate && (
        <IconLabel
          isWarning
          icon="weather-sunset-down"
          label={t('navigation.afterSunset', { time: sunsetTime })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  iconLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
