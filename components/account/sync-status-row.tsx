import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { useToast } from '@/components/ui/use-toast';
import { spacing, type Tone } from '@/constants/theme';
import { toCalendarDate } from '@/lib/calendar-date';
import type { SyncSummary } from '@/lib/sync/sync-summary';
import { selectIsOffline } from '@/stores/network-store';
import { useStores } from '@/stores/stores-context';
import type { SyncProgress } from '@/stores/sync/sync-session';
import { useFormatter } from '@/stores/use-formatter';
import { useIsOffline } from '@/stores/use-is-offline';
import { useToday } from '@/stores/use-today';

const STATUS_STYLES = {
  syncing: { icon: 'cloud-sync-outline', tone: 'info' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  failed: { icon: 'cloud-alert-outline', tone: 'danger' },
  rateLimited: { icon: 'cloud-clock-outline', tone: 'warning' },
  waiting: { icon: 'cloud-upload-outline', tone: 'info' },
  partial: { icon: 'cloud-alert-outline', tone: 'warning' },
  upToDate: { icon: 'cloud-check-outline', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function getSyncStatus(
  phase: SyncProgress['phase'],
  isOffline: boolean,
  { pendingCount, failedRecords }: SyncSummary,
): keyof typeof STATUS_STYLES {
  if (phase === 'syncing') return 'syncing';
  if (isOffline) return 'offline';
  if (phase !== 'idle') return phase;
  if (failedRecords.length > 0) return 'partial';
  return pendingCount > 0 ? 'waiting' : 'upToDate';
}

export function SyncStatusRow({ summary }: { summary: SyncSummary }): ReactElement {
  const { t } = useTranslation();
  const { network, sync } = useStores();
  const { phase, lastSyncedAt, syncNow } = useStore(sync);
  const format = useFormatter();
  const today = useToday();
  const showToast = useToast();
  const status = getSyncStatus(phase, useIsOffline(), summary);

  function describeLastSync(): string {
    if (!lastSyncedAt) return t('account.sync.never');
    const time = format.formatTime(lastSyncedAt);
    if (toCalendarDate(lastSyncedAt) === today) return t('account.sync.lastToday', { time });
    return t('account.sync.lastOnDate', { date: format.formatDate(lastSyncedAt), time });
  }

  async function handleSyncPress(): Promise<void> {
    await syncNow();
    if (selectIsOffline(network.getState())) showToast(t('account.error.unreachable'));
  }

  return (
    <View style={styles.row}>
      <IconTile {...STATUS_STYLES[status]} />
      <View style={styles.columns}>
        <View accessible style={styles.texts}>
          <AppText variant="bodyStrong">{t(`account.sync.status.${status}`)}</AppText>
          {summary.pendingCount > 0 && (
            <AppText variant="secondary" color="textMuted">
              {t('account.sync.pending', { count: summary.pendingCount })}
            </AppText>
          )}
          <AppText variant="secondary" color="textMuted">
            {status === 'rateLimited' ? t('account.sync.rateLimitNote') : describeLastSync()}
          </AppText>
        </View>
        <Button
          variant="tinted"
          size="small"
          label={t('account.sync.now')}
          isDisabled={phase === 'syncing'}
          onPress={handleSyncPress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
