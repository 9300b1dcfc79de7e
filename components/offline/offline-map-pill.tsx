import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAP_STATUS_STYLES } from '@/components/offline/map-status-style';
import { Pill } from '@/components/ui/pill';
import { useOfflineMap } from '@/stores/use-offline-map';

export function OfflineMapPill({ routeId }: { routeId: string }): ReactElement {
  const { t } = useTranslation();
  const { status, percent } = useOfflineMap(routeId);
  return <Pill label={t(`offline.status.${status}`, { percent })} {...MAP_STATUS_STYLES[status]} />;
}
