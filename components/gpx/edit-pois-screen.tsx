import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PoiTypeList } from '@/components/gpx/poi-type-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/use-go-back';
import type { Poi, PoiType } from '@/lib/api/generated/types.gen';
import { changePoiType } from '@/lib/custom-route/waypoint-pois';
import { useStores } from '@/stores/stores-context';
import { useRecord } from '@/stores/use-records';

export function EditPoisScreen({ routeId }: { routeId: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { customRoutes } = useStores();
  const customRoute = useRecord('customRoute', routeId);
  const pois = customRoute?.pois ?? [];

  function savePoiType(poi: Poi, type: PoiType): void {
    void customRoutes.getState().updateRoute(routeId, { pois: changePoiType(pois, poi, type) });
  }

  return (
    <Screen title={t('gpx.pois.title')}>
      {pois.length > 0 ? (
        <PoiTypeList pois={pois} onChangeType={savePoiType} />
      ) : (
        <EmptyState
          title={t('gpx.pois.emptyTitle')}
          message={customRoute ? t('gpx.pois.emptyMessage') : t('gpx.custom.missing')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
