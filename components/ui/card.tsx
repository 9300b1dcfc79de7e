import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, useTheme } from '@/constants/theme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  /** Makes the whole card one button, so `children` must contain no other control. */
  onPress?: () => void;
}

export function Card({ isPadded = true, onPress, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    { backgroundColor: colors.surface },
    style,
  ];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderCurve: 'continuous', overflow: 'hidden' },
  padded: { padding: spacing.lg },
});
