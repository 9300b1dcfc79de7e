import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useToast } from '@/components/ui/use-toast';
import type { MapStatus } from '@/lib/offline/map-status';
import { getStoredPercent, type OfflineArea } from '@/lib/offline/offline-area';
import { useStores } from '@/stores/stores-context';

interface ReadyAreaPanelProps {
  area: OfflineArea;
  status: MapStatus;
  /** Undefined when the route no longer exists. */
  onRefresh: (() => void) | undefined;
}

export function ReadyAreaPanel({ area, status, onRefresh }: ReadyAreaPanelProps): ReactElement {
  const { t } = useTranslation();
  const { offlineAreas, services } = useStores();
  const showToast = useToast();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await services.dialogs.confirm({
      title: t('offline.deleteTitle'),
      message: t('offline.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await offlineAreas
      .getState()
      .deleteMap(area.routeId)
      .catch(() => showToast(t('offline.deleteFailed')));
  }

  return (
    <>
      {status === 'gaps' && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('offline.gapsNote', { percent: 100 - getStoredPercent(area) })}
        />
      )}
      {status === 'outdated' && (
        <Banner tone="warning" icon="update" message={t('offline.outdatedNote')} />
      )}
      <ButtonRow>
        {onRefresh && (
          <Button
            variant="tinted"
            size="small"
            icon="refresh"
            label={t('offline.refresh')}
            onPress={onRefresh}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          tone="danger"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={confirmDelete}
        />
      </ButtonRow>
    </>
  );
}
