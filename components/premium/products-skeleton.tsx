import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/theme';

/** Has the shape of the two products, the renewal terms and the Buy button. */
export function ProductsSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('premium.loadingPrices')}
      style={styles.column}
    >
      <View style={styles.products}>
        <Skeleton height={106} style={styles.product} />
        <Skeleton height={106} style={styles.product} />
      </View>
      <Skeleton height={14} width="80%" style={styles.terms} />
      <Skeleton height={52} radius={radii.full} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xl },
  products: { flexDirection: 'row', gap: spacing.sm },
  product: { flex: 1 },
  terms: { alignSelf: 'center' },
});
