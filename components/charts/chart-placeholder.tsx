import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';

export function ChartPlaceholder({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="chart-line-variant" color="textMuted" />
      <AppText variant="secondary" color="textMuted" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
