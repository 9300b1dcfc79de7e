import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { CoverArt } from '@/components/ui/cover-art';
import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/components/ui/use-go-back';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/constants/theme';
import type { Landscape } from '@/lib/api/generated/types.gen';

const MIN_COVER_HEIGHT = TOUCH_TARGET_SIZE + 2 * spacing.sm + radii.sheet;

interface AccountPageProps {
  title: string;
  message: string;
  landscape: Landscape;
  children: ReactNode;
}

/** A form on a sheet under a picture. The picture shrinks when the keyboard opens. */
export function AccountPage({
  title,
  message,
  landscape,
  children,
}: AccountPageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const background = { backgroundColor: colors.background };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, background]}>
      {/* The picture is light in both themes. */}
      {isFocused && <StatusBar style="dark" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.growing}
      >
        <View style={[styles.growing, { minHeight: insets.top + MIN_COVER_HEIGHT }]}>
          <CoverArt landscape={landscape} seed="account" style={StyleSheet.absoluteFill} />
          <IconButton
            variant="glass"
            icon="chevron-left"
            label={t('common.back')}
            style={{ marginLeft: spacing.lg, marginTop: insets.top + spacing.sm }}
            onPress={goBack}
          />
        </View>
        <View style={[styles.sheet, background, { paddingBottom: insets.bottom + spacing.md }]}>
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  growing: { flexGrow: 1 },
  sheet: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
