import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenTerms } from '@/components/legal/use-open-terms';
import { FeatureList } from '@/components/premium/feature-list';
import { ProductPicker } from '@/components/premium/product-picker';
import { ProductsSkeleton } from '@/components/premium/products-skeleton';
import { useBillingActions } from '@/components/premium/use-billing-actions';
import { paywallGate } from '@/components/premium/use-premium-gate';
import { useProducts } from '@/components/premium/use-products';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CoverArt } from '@/components/ui/cover-art';
import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/components/ui/use-go-back';
import { radii, spacing, useTheme } from '@/constants/theme';
import type { PremiumFeature } from '@/lib/premium/entitlement';
import type { Product } from '@/services/billing';
import { useIsPremium } from '@/stores/use-is-premium';

export function PaywallScreen({
  requestedFeature,
}: {
  requestedFeature?: PremiumFeature;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const openTerms = useOpenTerms();
  const isPremium = useIsPremium();
  const { products, reloadProducts } = useProducts();
  const { pendingAction, errorMessage, purchaseProduct, restorePurchases } = useBillingActions();
  const [pickedProduct, setPickedProduct] = useState<Product>();
  const product = pickedProduct ?? products?.[0];

  const closePaywall = useEffectEvent(goBack);
  useEffect(() => {
    if (isPremium) closePaywall();
  }, [isPremium]);
  useEffect(() => paywallGate.notifyClosed, []);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="dark" />}
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}
      >
        <CoverArt
          landscape="mountains"
          seed="premium"
          style={[styles.cover, { minHeight: insets.top + 120 }]}
        />
        <View style={[styles.sheet, { backgroundColor: colors.background }]}>
          <View>
            <AppText role="heading" variant="title">
              {t('premium.name')}
            </AppText>
            <AppText color="textMuted">{t('premium.tagline')}</AppText>
          </View>
          <FeatureList firstFeature={requestedFeature} />
          {products === null && <ProductsSkeleton />}
          {products?.length === 0 && (
            <Banner
              role="alert"
              tone="danger"
              icon="store-off-outline"
              message={t('premium.error.unreachable')}
              action={{ label: t('common.retry'), onPress: reloadProducts }}
            />
          )}
          {products && product && (
            <>
              <ProductPicker
                products={products}
                selectedProduct={product}
                onSelect={setPickedProduct}
              />
              {errorMessage && <Banner role="alert" tone="danger" message={errorMessage} />}
              <AppText variant="secondary" color="textMuted" align="center">
                {t('premium.renewalTerms', {
                  pricePerPeriod: t(`premium.pricePerPeriod.${product.period}`, {
                    price: product.displayPrice,
                  }),
                })}
              </AppText>
              <Button
                label={t('premium.buy')}
                isBusy={pendingAction === 'purchase'}
                onPress={() => purchaseProduct(product.id)}
              />
            </>
          )}
          <View style={styles.links}>
            <Button
              variant="plain"
              size="small"
              label={t('premium.restore')}
              isBusy={pendingAction === 'restore'}
              onPress={restorePurchases}
            />
            <Button variant="plain" size="small" label={t('premium.terms')} onPress={openTerms} />
            <Button
              variant="plain"
              size="small"
              label={t('legal.privacy.title')}
              onPress={() => router.push('/privacy')}
            />
          </View>
        </View>
      </ScrollView>
      <IconButton
        variant="glass"
        icon="close"
        label={t('common.close')}
        style={[styles.close, { top: insets.top + spacing.sm }]}
        onPress={goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  cover: { flexGrow: 1 },
  sheet: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  close: { position: 'absolute', left: spacing.lg },
});
