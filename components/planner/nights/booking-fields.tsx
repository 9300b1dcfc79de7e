import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getNightValues, type NightValues } from '@/components/planner/nights/night-form';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { Banner } from '@/components/ui/banner';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import { MAX_NAME_LENGTH } from '@/lib/plan/plan-limits';

const STATUSES = ['toBook', 'requested', 'booked'] as const;
const STAY_FIELDS = ['stopId', 'customStopName', 'restDayCount'] as const;

interface BookingFieldsProps {
  control: Control<NightValues>;
  day: ItineraryDay;
}

export function BookingFields({ control, day }: BookingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const { field: statusField } = useController({ control, name: 'bookingStatus' });
  const { field: rebookedField } = useController({ control, name: 'isRebooked' });
  const stayValues = useWatch({ control, name: STAY_FIELDS });

  const { booking } = day.stage;
  const savedValues = getNightValues(day.stage);
  const isStayChanged = STAY_FIELDS.some((name, index) => stayValues[index] !== savedValues[name]);
  const hasBooking = statusField.value !== 'toBook';

  return (
    <>
      <SegmentedControl
        label={t('planner.night.booking')}
        options={STATUSES.map((value) => ({ value, label: t(`planner.night.${value}`) }))}
        value={statusField.value}
        onChange={statusField.onChange}
      />
      {hasBooking && booking && (day.bookingMismatch || isStayChanged) && (
        <>
          <Banner
            tone="danger"
            icon="calendar-alert"
            title={t('planner.night.mismatch')}
            message={t('planner.night.bookedFor', { booking: labels.formatBooking(booking) })}
          />
          <ListGroup>
            <ListRow
              role="checkbox"
              title={t('planner.night.rebook')}
              subtitle={t('planner.night.rebookHint')}
              isChecked={rebookedField.value}
              onPress={() => rebookedField.onChange(!rebookedField.value)}
            />
          </ListGroup>
        </>
      )}
      {hasBooking && (
        <FormTextField
          control={control}
          name="reference"
          label={t('planner.night.reference')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </>
  );
}
