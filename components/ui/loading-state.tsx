import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';

/** The skeleton of a typical page: a title, a line of text and two cards. */
export function LoadingState({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={[styles.page, style]}>
      <Skeleton height={30} width="65%" />
      <Skeleton height={16} width="45%" />
      <Skeleton height={128} />
      <Skeleton height={128} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md },
});
