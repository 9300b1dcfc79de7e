import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DownloadEstimate } from '@/components/offline/download-estimate';
import { OfflineMapCard } from '@/components/offline/offline-map-card';
import type { MapDownload } from '@/components/offline/use-map-download';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { useStores } from '@/stores/stores-context';
import { useOfflineMap } from '@/stores/use-offline-map';
import { useRoute } from '@/stores/use-routes';

interface OfflineMapSheetProps {
  download: MapDownload;
  /** On the Offline maps screen, which shows the status itself. */
  isEstimateOnly?: boolean;
}

export function OfflineMapSheet({ download, isEstimateOnly }: OfflineMapSheetProps): ReactElement {
  const { routeId, sheetMode, setSheetMode } = download;
  const { t } = useTranslation();
  const router = useRouter();
  const route = useRoute(routeId);
  const { readyArea } = useOfflineMap(routeId);
  const hasAnyMap = useStore(useStores().offlineAreas, (state) => state.areas.length > 0);
  const isEstimate = sheetMode === 'estimate';
  const estimateTitle = readyArea ? t('offline.refreshMap') : t('offline.downloadMap');

  function openOfflineMaps(): void {
    setSheetMode('closed');
    router.push('/offline-maps');
  }

  return (
    <ModalSheet
      isOpen={sheetMode !== 'closed'}
      onClose={() => setSheetMode('closed')}
      title={isEstimate ? estimateTitle : t('offline.map')}
      subtitle={isEstimate ? route?.name : undefined}
      footer={
        hasAnyMap &&
        !isEstimateOnly && (
          <Button
            variant="plain"
            size="small"
            label={t('offline.manage')}
            onPress={openOfflineMaps}
          />
        )
      }
    >
      {isEstimate ? (
        <DownloadEstimate
          routeId={routeId}
          onStart={() => setSheetMode(isEstimateOnly ? 'closed' : 'status')}
        />
      ) : (
        <OfflineMapCard download={download} />
      )}
    </ModalSheet>
  );
}
