import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DistanceForm } from '@/components/planner/use-distance-form';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { useFormatter } from '@/stores/use-formatter';

const MAX_INPUT_LENGTH = 8;

interface DistanceFieldProps {
  form: DistanceForm;
  label: string;
  hint?: string;
  /** In the hiker's distance unit. */
  step: number;
}

export function DistanceField({ form, label, hint, step }: DistanceFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();

  function addSteps(stepCount: number): void {
    form.setDistanceKm((form.distanceKm ?? form.initialKm) + format.convertToKm(stepCount * step));
  }

  return (
    <FormTextField
      control={form.control}
      name="distance"
      label={label}
      hint={hint}
      inputMode="decimal"
      maxLength={MAX_INPUT_LENGTH}
      selectTextOnFocus
      suffix={format.distanceUnit}
      trailing={
        <>
          <IconButton
            icon="minus"
            label={t('ui.decrease', { label })}
            onPress={() => addSteps(-1)}
          />
          <IconButton icon="plus" label={t('ui.increase', { label })} onPress={() => addSteps(1)} />
        </>
      }
    />
  );
}
