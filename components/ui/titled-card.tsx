import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/theme';

interface TitledCardProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function TitledCard({ title, subtitle, trailing, children }: TitledCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </View>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
