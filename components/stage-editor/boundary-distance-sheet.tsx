import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DistanceField } from '@/components/planner/distance-field';
import { useDistanceForm } from '@/components/planner/use-distance-form';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import type { KmRange } from '@/lib/geo/line-queries';

interface BoundaryDistanceSheetProps {
  isOpen: boolean;
  title: string;
  km: number;
  rangeKm: KmRange;
  onSubmit: (km: number) => void;
  onClose: () => void;
}

export function BoundaryDistanceSheet(props: BoundaryDistanceSheetProps): ReactElement {
  return (
    <ModalSheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <BoundaryDistanceForm {...props} />
    </ModalSheet>
  );
}

function BoundaryDistanceForm({
  km,
  rangeKm: { startKm, endKm },
  onSubmit,
  onClose,
}: BoundaryDistanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatWaymark } = usePlanLabels();
  const form = useDistanceForm({ initialKm: km, minKm: startKm, maxKm: endKm });

  async function submitDistance(distanceKm: number): Promise<void> {
    onSubmit(distanceKm);
    onClose();
  }

  return (
    <>
      <DistanceField
        form={form}
        label={t('stageEditor.distanceLabel')}
        hint={t('stageEditor.distanceHint', {
          min: formatWaymark(startKm),
          max: formatWaymark(endKm),
        })}
        step={0.1}
      />
      <Button label={t('common.done')} onPress={() => form.submitForm(submitDistance)} />
    </>
  );
}
