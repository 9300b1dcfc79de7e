import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { CheckMark } from '@/components/ui/check-mark';
import { Pill } from '@/components/ui/pill';
import { getRoleProps } from '@/components/ui/role-props';
import { spacing, useTheme } from '@/constants/theme';
import type { Product } from '@/services/billing';

interface ProductPickerProps {
  products: Product[];
  selectedProduct: Product;
  onSelect: (product: Product) => void;
}

function getSavingPercent(product: Product, products: Product[]): number {
  const monthlyProduct = products.find(({ period }) => period === 'month');
  if (product.period !== 'year' || !monthlyProduct) return 0;
  return Math.floor(100 - (100 * product.price) / (12 * monthlyProduct.price));
}

export function ProductPicker({
  products,
  selectedProduct,
  onSelect,
}: ProductPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View {...getRoleProps('radiogroup')} aria-label={t('premium.name')} style={styles.products}>
      {products.map((product) => {
        const isSelected = product.id === selectedProduct.id;
        const percent = getSavingPercent(product, products);
        return (
          <Card
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            style={[styles.product, { borderColor: isSelected ? colors.primary : colors.surface }]}
            onPress={() => onSelect(product)}
          >
            <View style={styles.heading}>
              <AppText variant="bodyStrong">{t(`premium.period.${product.period}`)}</AppText>
              <CheckMark isChecked={isSelected} />
            </View>
            <AppText variant="stat">{product.displayPrice}</AppText>
            {percent > 0 && <Pill tone="success" label={t('premium.saving', { percent })} />}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  products: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  product: {
    flexGrow: 1,
    minWidth: '48%',
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 2,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
  },
});
