import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseDecimal } from '@/lib/format/parse-decimal';
import { clamp, roundToTenth } from '@/lib/math';
import { useFormatter } from '@/stores/use-formatter';

interface DistanceFormOptions {
  initialKm: number;
  minKm: number;
  maxKm: number;
}

export interface DistanceForm {
  control: Control<{ distance: string }, unknown, { distance: number }>;
  /** Null while the text is not a distance within the limits. */
  distanceKm: number | null;
  initialKm: number;
  isSubmitting: boolean;
  setDistanceKm(distanceKm: number): void;
  /** Calls `onValid` if the text is valid, and otherwise shows the field's error. */
  submitForm(onValid: (distanceKm: number) => Promise<void>): Promise<void>;
  resetForm(): void;
}

/** A form with one distance, typed in the hiker's units. */
export function useDistanceForm({ initialKm, minKm, maxKm }: DistanceFormOptions): DistanceForm {
  const { t } = useTranslation();
  const format = useFormatter();

  // `formatNumber` would add a thousands separator, which does not parse back.
  function formatInput(km: number): string {
    const decimalSeparator = format.formatNumber(0.5, 1).charAt(1);
    return String(roundToTenth(format.convertFromKm(km))).replace('.', decimalSeparator);
  }

  /** Maps the initial value and the limits, which are displayed rounded, to their exact values. */
  function parseInput(text: string): number | null {
    if (text === formatInput(initialKm)) return initialKm;
    const distance = parseDecimal(text);
    const [min, max] = [minKm, maxKm].map((km) => roundToTenth(format.convertFromKm(km)));
    if (distance === null || distance < min || distance > max) return null;
    return clamp(format.convertToKm(distance), minKm, maxKm);
  }

  const rangeError = t('planner.distanceError', {
    min: formatInput(minKm),
    max: `${formatInput(maxKm)} ${format.distanceUnit}`,
  });
  const schema = z.object({
    distance: z.string().transform(parseInput).pipe(z.number(rangeError)),
  });
  const { control, handleSubmit, setValue, reset } = useForm({
    resolver: zodResolver(schema),
    values: { distance: formatInput(initialKm) },
  });

  const text = useWatch({ control, name: 'distance' });
  const { isSubmitting } = useFormState({ control });

  return {
    control,
    distanceKm: parseInput(text),
    initialKm,
    isSubmitting,
    setDistanceKm: (km) =>
      setValue('distance', formatInput(clamp(km, minKm, maxKm)), { shouldValidate: true }),
    submitForm: (onValid) => handleSubmit(({ distance }) => onValid(distance))(),
    resetForm: () => reset(),
  };
}
