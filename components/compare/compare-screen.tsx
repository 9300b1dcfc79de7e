import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPARISON_TONES, ProfileComparison } from '@/components/charts/profile-comparison';
import { ComparisonTable, MAX_COLUMN_FONT_SCALE } from '@/components/compare/comparison-table';
import { useComparedRoutes } from '@/components/compare/use-compared-routes';
import { RouteCover } from '@/components/route/route-cover';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { TitledCard } from '@/components/ui/titled-card';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, useTheme } from '@/constants/theme';
import { MIN_COMPARED_ROUTES } from '@/stores/discover-store';
import { useStores } from '@/stores/stores-context';

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { discover } = useStores();
  const routes = useComparedRoutes();

  function startSelection(): void {
    discover.getState().setIsComparing(true);
    router.dismissTo('/');
  }

  if (routes.length < MIN_COMPARED_ROUTES) {
    return (
      <Screen title={t('discover.compare.title')}>
        <EmptyState
          landscape="glaciers"
          title={t('discover.compare.emptyTitle')}
          message={t('discover.compare.emptyHint')}
          action={{ label: t('discover.compare.pick'), onPress: startSelection }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('discover.compare.title')} isScrollable={false}>
      <ScrollView
        stickyHeaderIndices={[0]}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.xl,
        }}
      >
        <View style={{ backgroundColor: colors.background }}>
          <View style={styles.columns}>
            {routes.map((route, index) => (
              <Touchable
                key={route.id}
                role="link"
                onPress={() => router.navigate(`/route/${route.id}`)}
                style={styles.column}
              >
                <RouteCover route={route} style={styles.cover} />
                <AppText
                  variant="secondaryStrong"
                  color={COMPARISON_TONES[index]}
                  numberOfLines={3}
                  maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
                >
                  {route.name}
                </AppText>
              </Touchable>
            ))}
          </View>
        </View>
        <View style={styles.sections}>
          <ComparisonTable routes={routes} />
          <TitledCard title={t('discover.compare.profiles')}>
            <ProfileComparison routes={routes} />
          </TitledCard>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  column: { flex: 1, gap: 6 },
  cover: { height: 64, borderRadius: radii.tile },
  sections: { gap: spacing.lg },
});
