import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '@/constants/theme';

/** One line of chips that scrolls to the edges of the sheet that contains it. */
export function ChipRow({ style, ...viewProps }: ViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.chips}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
