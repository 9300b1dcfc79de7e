import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGridCellStyle } from '@/components/preferences/use-grid-cell-style';
import { Chip } from '@/components/ui/chip';
import { ListGroup } from '@/components/ui/list-group';
import { Stepper } from '@/components/ui/stepper';
import { getRoleProps } from '@/components/ui/role-props';
import { spacing } from '@/constants/theme';
import { formatDayRange } from '@/lib/catalog/route-labels';
import { type DayRange, MAX_DAYS, MIN_DAYS } from '@/lib/catalog/route-traits';

const PRESETS: DayRange[] = [
  { minDays: 2, maxDays: 4 },
  { minDays: 5, maxDays: 8 },
  { minDays: 9, maxDays: 14 },
  { minDays: 15, maxDays: MAX_DAYS },
];

interface DayRangePickerProps {
  value: DayRange;
  onChange: (range: DayRange) => void;
}

export function DayRangePicker({
  value: { minDays, maxDays },
  onChange,
}: DayRangePickerProps): ReactElement {
  const { t } = useTranslation();
  const cellStyle = useGridCellStyle(PRESETS.length, 64);
  const stepperProps = {
    min: MIN_DAYS,
    max: MAX_DAYS,
    formatValue: (count: number): string => t('common.dayCount', { count }),
    style: styles.stepper,
  };

  return (
    <View style={styles.picker}>
      <View
        {...getRoleProps('radiogroup')}
        aria-label={t('onboarding.duration')}
        style={styles.presets}
      >
        {PRESETS.map((preset) => (
          <Chip
            key={preset.minDays}
            role="radio"
            label={`${preset.minDays}–${preset.maxDays}`}
            aria-label={formatDayRange(t, preset)}
            isSelected={preset.minDays === minDays && preset.maxDays === maxDays}
            onPress={() => onChange(preset)}
            isCompact
            style={cellStyle}
          />
        ))}
      </View>
      <ListGroup>
        <Stepper
          label={t('onboarding.minDays')}
          value={minDays}
          onChange={(days) => onChange({ minDays: days, maxDays: Math.max(days, maxDays) })}
          {...stepperProps}
        />
        <Stepper
          label={t('onboarding.maxDays')}
          value={maxDays}
          onChange={(days) => onChange({ minDays: Math.min(days, minDays), maxDays: days })}
          {...stepperProps}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs, marginTop: -spacing.xs },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  stepper: { paddingLeft: spacing.lg, paddingRight: 6, paddingVertical: 6 },
});
