import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGridCellStyle } from '@/components/preferences/use-grid-cell-style';
import { Chip } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import { MONTHS } from '@/lib/catalog/route-traits';
import { toggleValue } from '@/lib/toggle-value';
import { useFormatter } from '@/stores/use-formatter';

interface MonthPickerProps {
  value: number[];
  onChange: (months: number[]) => void;
}

export function MonthPicker({ value, onChange }: MonthPickerProps): ReactElement {
  const format = useFormatter();
  const cellStyle = useGridCellStyle(4, 64);
  return (
    <View style={styles.grid}>
      {MONTHS.map((month) => (
        <Chip
          key={month}
          role="checkbox"
          label={format.formatMonth(month, 'short')}
          aria-label={format.formatMonth(month)}
          isSelected={value.includes(month)}
          onPress={() => onChange(toggleValue(value, month))}
          isCompact
          style={cellStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
