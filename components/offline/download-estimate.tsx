import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StorageStats } from '@/components/offline/storage-stats';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/theme';
import { CORRIDOR_HALF_WIDTH_M, RESERVED_BYTES } from '@/lib/offline/offline-area';
import { getDownloadFailure } from '@/stores/offline-areas/download-error';
import { useStores } from '@/stores/stores-context';
import { useAsyncResult } from '@/stores/use-async-result';
import { useFormatter } from '@/stores/use-formatter';

interface DownloadEstimateProps {
  routeId: string;
  onStart: () => void;
}

export function DownloadEstimate({ routeId, onStart }: DownloadEstimateProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { offlineAreas, routes } = useStores();
  const result = useAsyncResult(routeId, async () => {
    const route = await routes.getState().loadRoute(routeId);
    return { route, ...(await offlineAreas.getState().estimateDownload(route)) };
  });
  const retryButton = (
    <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={result.retry} />
  );

  if (result.status === 'loading') {
    return (
      <>
        <Skeleton height={142} radius={radii.card} />
        <Button isBusy label={t('offline.estimate.loading')} onPress={onStart} />
      </>
    );
  }
  if (result.status === 'error') {
    return (
      <>
        <Banner
          tone="danger"
          icon="cloud-off-outline"
          title={t('offline.estimate.failedTitle')}
          message={t(`offline.failure.${getDownloadFailure(result.error)}`)}
        />
        {retryButton}
      </>
    );
  }

  const { route, estimatedBytes, freeBytes, shortfallBytes } = result.value;
  return (
    <>
      <Card style={styles.card}>
        <StorageStats
          label={t('offline.estimate.size')}
          bytes={estimatedBytes}
          freeBytes={freeBytes}
        />
        <AppText variant="secondary" color="textMuted">
          {t('offline.estimate.coverage', {
            width: format.formatShortDistance(CORRIDOR_HALF_WIDTH_M),
          })}
        </AppText>
      </Card>
      {shortfallBytes > 0 ? (
        <>
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title={t('offline.estimate.noSpaceTitle')}
            message={t('offline.estimate.noSpace', {
              shortfall: format.formatFileSize(shortfallBytes),
              reserve: format.formatFileSize(RESERVED_BYTES),
            })}
          />
          {retryButton}
        </>
      ) : (
        <Button
          icon="tray-arrow-down"
          label={t('offline.download')}
          onPress={() => {
            void offlineAreas.getState().downloadMap(route);
            onStart();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
