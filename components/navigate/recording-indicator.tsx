import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { spacing, TOUCH_TARGET_SIZE, useTheme } from '@/constants/theme';
import { getActivityStats } from '@/lib/activity/activity-stats';
import type { Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/join-details';
import type { Recording } from '@/stores/recording/recording';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';

/** The status and the stats share one line. */
const MAX_FONT_SCALE = 1.3;

const STATUS_STYLES = {
  recording: { icon: 'record-circle-outline', tone: 'primary' },
  offRoute: { icon: 'alert-outline', tone: 'danger' },
  paused: { icon: 'pause-circle-outline', tone: 'warning' },
} as const;

function getIndicatorStatus({
  status,
  hasAlerts,
  sequence,
}: Recording): keyof typeof STATUS_STYLES {
  if (status !== 'recording') return 'paused';
  return hasAlerts && sequence.state.offRoute.status === 'offRoute' ? 'offRoute' : 'recording';
}

function formatStats({ sequence }: Recording, format: Formatter): string {
  const { distanceKm, movingSec } = getActivityStats(sequence.state.track.stats);
  return joinDetails([format.formatDistance(distanceKm), format.formatDuration(movingSec)]);
}

/** A bar for the other tabs that leads back to Navigate. Renders nothing without a recording. */
export function RecordingIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormatter();
  const router = useRouter();
  const store = useStores().recording;
  // Both selectors return strings, so a fix that changes neither causes no render.
  const status = useStore(store, ({ recording }) => recording && getIndicatorStatus(recording));
  const stats = useStore(store, ({ recording }) => recording && formatStats(recording, format));
  if (status === null) return null;

  const { icon, tone } = STATUS_STYLES[status];
  const statusLabel = t(`navigation.indicator.${status}`);
  return (
    <Touchable
      aria-label={t('navigation.indicator.label', { status: statusLabel, stats })}
      style={[styles.bar, { backgroundColor: colors[tone] }]}
      onPress={() => router.navigate('/navigate')}
    >
      <Icon name={icon} color="onPrimary" />
      <AppText
        variant="label"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.status}
      >
        {statusLabel}
      </AppText>
      <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {stats}
      </AppText>
      <Icon name="chevron-right" color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  status: { flex: 1 },
});
