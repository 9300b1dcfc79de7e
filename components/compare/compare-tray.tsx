import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useComparedRoutes } from '@/components/compare/use-compared-routes';
import { RouteCover } from '@/components/route/route-cover';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/constants/theme';
import { MAX_COMPARED_ROUTES, MIN_COMPARED_ROUTES } from '@/stores/discover-store';
import { useStores } from '@/stores/stores-context';

export function CompareTray(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const { discover } = useStores();
  const routes = useComparedRoutes();

  return (
    <View style={styles.tray}>
      {routes.map((route) => (
        <Touchable
          key={route.id}
          hasHaptic
          aria-label={t('discover.compare.remove', { name: route.name })}
          onPress={() => discover.getState().toggleComparedRoute(route.id)}
        >
          <RouteCover route={route} style={styles.slot} />
          <View style={[styles.removeBadge, { backgroundColor: colors.text }]}>
            <Icon name="close" size={12} color="background" />
          </View>
        </Touchable>
      ))}
      {Array.from({ length: MAX_COMPARED_ROUTES - routes.length }, (_, index) => (
        <View
          key={index}
          style={[styles.slot, styles.emptySlot, { borderColor: colors.controlBorder }]}
        />
      ))}
      {routes.length < MIN_COMPARED_ROUTES ? (
        <AppText variant="label" color="textMuted" align="center" style={styles.hint}>
          {t('discover.compare.hint')}
        </AppText>
      ) : (
        <Button
          label={t('discover.compare.open', { count: routes.length })}
          onPress={() => router.navigate('/compare')}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
  },
  slot: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, borderRadius: radii.tile },
  emptySlot: { borderWidth: 1, borderStyle: 'dashed' },
  removeBadge: {
    position: 'absolute',
    top: -3,
    right: -3,
    padding: spacing.xxs,
    borderRadius: radii.full,
  },
  hint: { flex: 1 },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
