import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAP_STATUS_STYLES } from '@/components/offline/map-status-style';
import { OfflineMapSheet } from '@/components/offline/offline-map-sheet';
import { useMapDownload } from '@/components/offline/use-map-download';
import { ListRow } from '@/components/ui/list-row';
import type { Route } from '@/lib/api/generated/types.gen';
import { BYTES_PER_MB } from '@/lib/format/units';
import { useFormatter } from '@/stores/use-formatter';
import { useOfflineMap } from '@/stores/use-offline-map';

export function OfflineMapRow({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { status, percent, readyArea } = useOfflineMap(route.id);
  const download = useMapDownload(route.id);
  const size = format.formatFileSize((readyArea?.sizeMb ?? 0) * BYTES_PER_MB);

  return (
    <>
      <ListRow
        title={status === 'none' ? t('offline.downloadMap') : t('offline.map')}
        subtitle={t(`offline.summary.${status}`, { percent, size })}
        hasChevron
        onPress={download.openSheet}
        {...MAP_STATUS_STYLES[status]}
      />
      <OfflineMapSheet download={download} />
    </>
  );
}
