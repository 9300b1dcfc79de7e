import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export function PillRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
