import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { radii, useTheme } from '@/constants/theme';

/** The round selection indicator alone, for use inside a larger control. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useTheme();
  if (!isChecked) {
    return <View style={[styles.mark, styles.unchecked, { borderColor: colors.controlBorder }]} />;
  }
  return (
    <View style={[styles.mark, { backgroundColor: colors.primary }]}>
      <Icon name="check-bold" size={15} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unchecked: { borderWidth: 1.5 },
});
