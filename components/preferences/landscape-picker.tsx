import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGridCellStyle } from '@/components/preferences/use-grid-cell-style';
import { LANDSCAPE_ICONS } from '@/components/route/route-style';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, useTheme } from '@/constants/theme';
import type { Landscape } from '@/lib/api/generated/types.gen';
import { LANDSCAPES } from '@/lib/catalog/route-traits';
import { toggleValue } from '@/lib/toggle-value';

interface LandscapePickerProps {
  value: Landscape[];
  onChange: (landscapes: Landscape[]) => void;
}

export function LandscapePicker({ value, onChange }: LandscapePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cellStyle = useGridCellStyle(2, 136);
  return (
    <View style={styles.grid}>
      {LANDSCAPES.map((landscape) => {
        const isSelected = value.includes(landscape);
        const contentColor = isSelected ? 'primary' : 'text';
        const borderColor = isSelected ? colors.primary : colors.surface;
        return (
          <Touchable
            key={landscape}
            hasHaptic
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(toggleValue(value, landscape))}
            style={[styles.tile, cellStyle, { backgroundColor: colors.surface, borderColor }]}
          >
            <Icon name={LANDSCAPE_ICONS[landscape]} size={24} color={contentColor} />
            <AppText variant="bodyStrong" color={contentColor}>
              {t(`common.landscape.${landscape}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
  },
});
