import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CUSTOM_STOP_ID, type NightValues } from '@/components/planner/nights/night-form';
import { StopRow } from '@/components/planner/stop-row';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { MAX_NAME_LENGTH } from '@/lib/plan/plan-limits';
import type { StagePoi } from '@/lib/plan/stage-pois';

interface StopPickerProps {
  control: Control<NightValues>;
  stops: StagePoi[];
}

/** Shows the chosen stop alone until the hiker asks for the others. */
export function StopPicker({ control, stops }: StopPickerProps): ReactElement {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const { value: stopId, onChange } = useController({ control, name: 'stopId' }).field;
  const selectedStop = stops.find(({ poi }) => poi.id === stopId);
  const isCustom = stopId === CUSTOM_STOP_ID;
  const [isExpanded, setIsExpanded] = useState(!selectedStop && !isCustom);
  const visibleStops = stops.filter((stop) => isExpanded || stop === selectedStop);

  return (
    <>
      <ListGroup footnote={selectedStop?.poi.bookingNote ?? undefined}>
        {visibleStops.map((stop) => (
          <StopRow
            key={stop.poi.id}
            stagePoi={stop}
            position={labels.formatDistanceChange(stop.distanceChangeKm)}
            isChecked={stop === selectedStop}
            onPress={() => onChange(stop.poi.id)}
          />
        ))}
        {(isExpanded || isCustom) && (
          <ListRow
            icon="map-marker-outline"
            tone="neutral"
            title={t('planner.night.ownStop')}
            subtitle={t('planner.night.ownStopHint')}
            isChecked={isCustom}
            onPress={() => onChange(CUSTOM_STOP_ID)}
          />
        )}
        {!isExpanded && (
          <ListRow
            icon="swap-horizontal"
            tone="primary"
            title={t('planner.night.changeStop')}
            hasChevron
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      {isCustom && (
        <FormTextField
          control={control}
          name="customStopName"
          label={t('planner.night.ownStopName')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
      )}
    </>
  );
}
