import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';

interface PickerSectionProps {
  title?: string;
  detail?: string;
  /** Explains the current choice. */
  hint?: string;
  children: ReactNode;
}

export function PickerSection({ title, detail, hint, children }: PickerSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title ? <SectionHeader title={title} detail={detail} /> : null}
      {children}
      {hint ? (
        <AppText variant="secondary" color="textMuted" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  hint: { paddingHorizontal: spacing.xs },
});
