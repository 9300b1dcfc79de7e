import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAP_STATUS_STYLES } from '@/components/offline/map-status-style';
import { OfflineMapSheet } from '@/components/offline/offline-map-sheet';
import { useMapDownload } from '@/components/offline/use-map-download';
import { Button } from '@/components/ui/button';
import type { Route } from '@/lib/api/generated/types.gen';
import { useOfflineMap } from '@/stores/use-offline-map';

export function DownloadMapButton({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const { status, percent } = useOfflineMap(route.id);
  const download = useMapDownload(route.id);
  const { icon, tone } = MAP_STATUS_STYLES[status];
  const hasMap = status !== 'none';
  const statusLabel = t(`offline.status.${status}`, { percent });

  return (
    <>
      <Button
        variant="secondary"
        label={hasMap ? statusLabel : t('offline.downloadMapShort')}
        aria-label={hasMap ? statusLabel : t('offline.downloadMap')}
        icon={icon}
        tone={hasMap ? tone : 'primary'}
        onPress={download.openSheet}
      />
      <OfflineMapSheet download={download} />
    </>
  );
}
