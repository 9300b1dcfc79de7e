import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/components/ui/use-go-back';
import { spacing } from '@/constants/theme';

/** Clears the map's attribution. */
const SHEET_CLEARANCE = 34;

export function MapBackButton(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton variant="glass" icon="chevron-left" label={t('common.back')} onPress={goBack} />
  );
}

interface MapButtonColumnProps {
  /** The distance from the top of the screen to the sheet. */
  sheetTop: SharedValue<number>;
  /** Above this position the sheet covers the buttons instead of pushing them up. */
  minSheetTop: number;
  children: ReactNode;
}

/** Floats at the right edge of the map, just above the sheet. */
export function MapButtonColumn({
  sheetTop,
  minSheetTop,
  children,
}: MapButtonColumnProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), minSheetTop) - SHEET_CLEARANCE }],
  }));
  return <Animated.View style={[styles.column, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    right: spacing.lg,
    bottom: '100%',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
