import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Action } from '@/components/ui/action';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';

interface SectionHeaderProps {
  title: string;
  /** Muted text after the title, such as the date of a day. */
  detail?: string;
  variant?: 'muted' | 'strong';
  trailing?: ReactNode;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  detail,
  variant = 'muted',
  trailing,
  action,
  style,
}: SectionHeaderProps): ReactElement {
  const isStrong = variant === 'strong';
  return (
    <View style={[styles.header, style]}>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={isStrong ? 'heading' : 'bodyStrong'}
          color={isStrong ? 'text' : 'textMuted'}
          style={styles.text}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color="textMuted" style={styles.text}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {action && <Button variant="plain" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
