import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

interface MapTopBarProps extends Pick<ViewProps, 'onLayout'> {
  left?: ReactNode;
  right?: ReactNode;
  banner?: ReactNode;
}

/** The buttons and banners over the top of a map. Its height includes the safe area. */
export function MapTopBar({ left, right, banner, onLayout }: MapTopBarProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingTop: safeArea.top + spacing.sm }]}>
      {left || right ? (
        <View style={styles.row}>
          <View style={styles.row}>{left}</View>
          <View style={styles.row}>{right}</View>
        </View>
      ) : null}
      {banner}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
