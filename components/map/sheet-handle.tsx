import { useBottomSheet } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { getAdjustableProps } from '@/components/map/adjustable-props';
import { radii, useTheme } from '@/constants/theme';
import { clamp } from '@/lib/math';

export const SHEET_POSITIONS = ['low', 'middle', 'high'] as const;
export type SheetPosition = (typeof SHEET_POSITIONS)[number];

/** The sheet renders its handle itself, so the position reaches the handle through a context. */
export const SheetPositionContext = createContext<SheetPosition>('middle');

/** A tap moves the sheet to its next height; a screen reader adjusts it like a slider. */
export function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { snapToIndex } = useBottomSheet();
  const position = useContext(SheetPositionContext);
  const index = SHEET_POSITIONS.indexOf(position);
  const maxIndex = SHEET_POSITIONS.length - 1;

  return (
    <Pressable
      hitSlop={12}
      style={styles.handle}
      onPress={() => snapToIndex(index === maxIndex ? index - 1 : index + 1)}
      {...getAdjustableProps({
        label: t('map.sheet.label'),
        min: 0,
        max: maxIndex,
        value: index,
        valueText: t(`map.sheet.${position}`),
        onStep: (direction) => snapToIndex(clamp(index + direction, 0, maxIndex)),
      })}
    >
      <View style={[styles.indicator, { backgroundColor: colors.controlBorder }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { alignSelf: 'center', alignItems: 'center', width: 96, height: 20, paddingTop: 7 },
  indicator: { width: 38, height: 5, borderRadius: radii.full, opacity: 0.55 },
});
