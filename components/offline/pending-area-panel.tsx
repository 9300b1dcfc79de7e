import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useToast } from '@/components/ui/use-toast';
import { spacing } from '@/constants/theme';
import { getPendingStatus } from '@/lib/offline/map-status';
import { getStoredPercent, isInProgress, type OfflineArea } from '@/lib/offline/offline-area';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';

interface PendingAreaPanelProps {
  area: OfflineArea;
  isRefresh: boolean;
  onResume: () => void;
}

export function PendingAreaPanel({
  area,
  isRefresh,
  onResume,
}: PendingAreaPanelProps): ReactElement {
  const { t } = useTranslation();
  const { offlineAreas, services } = useStores();
  const showToast = useToast();
  const format = useFormatter();
  const rateLimitedUntil = useStore(offlineAreas, (state) => state.rateLimitedUntil);
  const status = getPendingStatus(area);
  const percent = getStoredPercent(area);

  async function confirmCancel(): Promise<void> {
    const isConfirmed = await services.dialogs.confirm({
      title: t('offline.cancel.title'),
      message: t('offline.cancel.message'),
      confirmLabel: t('offline.cancel.confirm'),
      cancelLabel: t('offline.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await offlineAreas
      .getState()
      .cancelDownload(area.routeId)
      .catch(() => showToast(t('offline.deleteFailed')));
  }

  return (
    <>
      <View style={styles.progress}>
        <ProgressBar
          label={t('offline.progress.label')}
          progress={percent / 100}
          tone={isInProgress(area) ? 'primary' : 'textMuted'}
        />
        <View>
          <AppText variant="secondaryStrong">
            {t(isRefresh ? `offline.summary.${status}` : 'offline.progress.percent', { percent })}
          </AppText>
          {isRefresh && (
            <AppText variant="secondary" color="textMuted">
              {t('offline.progress.mapKept')}
            </AppText>
          )}
        </View>
      </View>
      {status === 'downloading' && rateLimitedUntil && (
        <Banner
          tone="info"
          icon="clock-outline"
          message={t('offline.progress.rateLimited', { time: format.formatTime(rateLimitedUntil) })}
        />
      )}
      {status === 'failed' && area.failure && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t(`offline.failure.${area.failure}`)}
        />
      )}
      <ButtonRow>
        {isInProgress(area) ? (
          <Button
            variant="tinted"
            size="small"
            icon="pause"
            label={t('offline.pause')}
            onPress={() => offlineAreas.getState().pauseDownload(area.routeId)}
          />
        ) : (
          <Button
            size="small"
            icon={status === 'paused' ? 'play' : 'refresh'}
            label={status === 'paused' ? t('offline.resume') : t('common.retry')}
            onPress={onResume}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          tone="text"
          icon="close"
          label={t('common.cancel')}
          onPress={confirmCancel}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingTop: spacing.xs },
});
