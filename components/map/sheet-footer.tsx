import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, useTheme } from '@/constants/theme';

const FADE_HEIGHT = 20;

interface SheetFooterProps extends Pick<ViewProps, 'onLayout'> {
  bottomInset: number;
  children: ReactNode;
}

/** Stays at the bottom of the screen. The sheet's content fades out as it passes underneath. */
export function SheetFooter({ bottomInset, onLayout, children }: SheetFooterProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.footer,
        { backgroundColor: colors.background, paddingBottom: Math.max(bottomInset, spacing.md) },
      ]}
    >
      <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -FADE_HEIGHT,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
