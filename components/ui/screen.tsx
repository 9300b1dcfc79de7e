import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/screen-header';
import { spacing, useTheme } from '@/constants/theme';

interface ScreenProps extends Omit<ScreenHeaderProps, 'variant'> {
  header?: ScreenHeaderProps['variant'];
  /** Pass `false` when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** Pinned under the content, above the keyboard and the home indicator. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header = 'back',
  isScrollable = true,
  footer,
  contentStyle,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // On the root of a tab, the tab bar covers the bottom inset.
  const bottomInset = header === 'large' ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <ScreenHeader variant={header} {...headerProps} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
