import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverArt } from '@/components/ui/cover-art';
import { radii, spacing, useTheme } from '@/constants/theme';
import type { Landscape } from '@/lib/api/generated/types.gen';

interface OnboardingPageProps {
  picture: { landscape: Landscape; seed: string };
  footer: ReactNode;
  children: ReactNode;
}

/** A picture above a sheet. */
export function OnboardingPage({ picture, footer, children }: OnboardingPageProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      {/* The sky is light in both themes. */}
      {isFocused && <StatusBar style="dark" />}
      <CoverArt {...picture} style={styles.picture} />
      <View style={[styles.sheet, { backgroundColor: colors.background }]}>
        <ScrollView key={picture.seed} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
          {footer}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  picture: { height: '31%' },
  sheet: {
    flex: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
