import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, TextInput, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { getRoleProps } from '@/components/ui/role-props';
import { useKeyboardHeight } from '@/components/ui/use-keyboard-height';
import { radii, spacing, useTheme } from '@/constants/theme';

export interface ModalSheetContentProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
  containerHeight: number;
}

export function ModalSheetContent({
  isOpen,
  onClose,
  title,
  subtitle,
  footer,
  children,
  containerHeight,
}: ModalSheetContentProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = containerHeight - insets.top - keyboardHeight - spacing.md;
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shrinks the scroll view after the field gained focus, which can hide the field.
  function revealFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_x, y, _width, height) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, y + height + spacing.xxl - viewportHeight) });
    });
  }

  return (
    <View
      {...getRoleProps('dialog')}
      aria-label={title}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[{ maxHeight, paddingBottom }, !isOpen && styles.closing]}
    >
      <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="sheetTitle" numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton
          icon="close"
          label={t('common.close')}
          variant="surface"
          tone="textMuted"
          onPress={onClose}
        />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        ref={scrollRef}
        onLayout={keyboardHeight > 0 ? revealFocusedInput : undefined}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
