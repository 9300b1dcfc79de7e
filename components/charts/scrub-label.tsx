import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { radii, spacing, useTheme } from '@/constants/theme';

interface ScrubLabelProps {
  text: string;
  /** The scrubbed position across the chart, in [0, 1]. */
  fraction: number;
  /** The label takes the edge further from the scrubbed point, so that it never covers it. */
  edge: 'top' | 'bottom';
}

export function ScrubLabel({ text, fraction, edge }: ScrubLabelProps): ReactElement {
  const { colors } = useTheme();
  // The spacers move the label with the finger and keep it inside the chart, whatever its width.
  return (
    <View style={[styles.row, { [edge]: 0 }]}>
      <View style={{ flexGrow: fraction }} />
      <View style={[styles.label, { backgroundColor: colors.text }]}>
        <AppText variant="pill" color="onPrimary" style={styles.text}>
          {text}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', pointerEvents: 'none' },
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.tile,
  },
  text: { fontVariant: ['tabular-nums'] },
});
