import { sort, sum } from 'd3-array';
import { useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OfflineMapCard } from '@/components/offline/offline-map-card';
import { OfflineMapSheet } from '@/components/offline/offline-map-sheet';
import { StorageStats } from '@/components/offline/storage-stats';
import { useMapDownload } from '@/components/offline/use-map-download';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { BYTES_PER_MB } from '@/lib/format/units';
import { useStores } from '@/stores/stores-context';
import { useIsPremium } from '@/stores/use-is-premium';

export function OfflineMapsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isPremium = useIsPremium();
  const { offlineAreas } = useStores();
  const areas = useStore(offlineAreas, (state) => state.areas);
  const freeBytes = useStore(offlineAreas, (state) => state.freeBytes);
  const routeIds = new Set(
    sort(areas, (area) => area.createdAt)
      .reverse()
      .map((area) => area.routeId),
  );
  const usedBytes = sum(areas, (area) => area.sizeMb) * BYTES_PER_MB;

  useEffect(() => offlineAreas.getState().measureFreeSpace(), [offlineAreas]);

  return (
    <Screen title={t('offline.title')}>
      <Card>
        <StorageStats label={t('offline.usedSpace')} bytes={usedBytes} freeBytes={freeBytes} />
      </Card>
      {areas.length === 0 ? (
        <EmptyState
          landscape="forest"
          title={t('offline.empty.title')}
          message={t('offline.empty.message')}
          action={{ label: t('offline.empty.action'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <>
          <OfflineBanner message={t('offline.offlineNote')} />
          {!isPremium && (
            <Banner role="note" icon="lock-outline" message={t('offline.expiredNote')} />
          )}
          {[...routeIds].map((routeId) => (
            <OfflineMapItem key={routeId} routeId={routeId} />
          ))}
        </>
      )}
    </Screen>
  );
}

function OfflineMapItem({ routeId }: { routeId: string }): ReactElement {
  const download = useMapDownload(routeId);
  return (
    <>
      <OfflineMapCard download={download} />
      <OfflineMapSheet isEstimateOnly download={download} />
    </>
  );
}
