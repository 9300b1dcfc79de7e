import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/components/ui/use-go-back';
import { spacing, TOUCH_TARGET_SIZE } from '@/constants/theme';

export interface ScreenHeaderProps {
  title?: string;
  /** `large` for the root of a tab, `back` for a pushed screen, `close` for a modal one. */
  variant: 'large' | 'back' | 'close';
  actions?: ReactNode;
}

export function ScreenHeader({ title, variant, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  if (variant === 'large') {
    return (
      <View style={[styles.header, styles.wrapping]}>
        <AppText role="heading" variant="largeTitle" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.actions}>{actions}</View>
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <IconButton
        variant="surface"
        icon={variant === 'back' ? 'chevron-left' : 'close'}
        label={t(`common.${variant}`)}
        onPress={goBack}
      />
      {title ? (
        <AppText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
