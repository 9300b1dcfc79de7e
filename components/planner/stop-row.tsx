import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { POI_STYLES } from '@/components/ui/poi-style';
import { joinUnbreakableDetails } from '@/lib/format/join-details';
import type { StagePoi } from '@/lib/plan/stage-pois';

interface StopRowProps {
  stagePoi: StagePoi;
  /** Where the stop lies, such as "4.2 km shorter". */
  position: string | null;
  isChecked?: boolean;
  onPress?: () => void;
}

export function StopRow({ stagePoi, position, ...rowProps }: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const { poi, detourM, opening } = stagePoi;
  return (
    <ListRow
      {...POI_STYLES[poi.type]}
      title={poi.name}
      subtitle={joinUnbreakableDetails([
        position ?? t(`common.poiType.${poi.type}`),
        labels.formatDetour(detourM),
        labels.formatSeason(poi),
      ])}
      {...rowProps}
    >
      {opening === 'closed' && (
        <AppText variant="secondaryStrong" color="warning">
          {t('planner.night.closed')}
        </AppText>
      )}
    </ListRow>
  );
}
