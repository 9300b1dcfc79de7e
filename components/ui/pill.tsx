import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { radii, spacing, type Tone, useTheme } from '@/constants/theme';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** `glass` stays legible over a map or a picture. */
  variant?: 'tinted' | 'glass';
  style?: StyleProp<ViewStyle>;
}

export function Pill({
  label,
  tone = 'text',
  icon,
  variant = 'tinted',
  style,
}: PillProps): ReactElement {
  const { colors, tints } = useTheme();
  const backgroundColor = variant === 'glass' ? colors.glass : tints[tone];
  // The outer row keeps the pill at its content width inside a column.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <AppText variant="pill" color={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
