import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/constants/theme';

/** Replaces the library's background, which screen readers announce as an unnamed slider. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.background }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
});
