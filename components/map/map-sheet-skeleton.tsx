import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapBackButton } from '@/components/map/map-buttons';
import { MapTopBar } from '@/components/map/map-top-bar';
import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing, useTheme } from '@/constants/theme';
import { DEFAULT_MIDDLE_HEIGHT } from '@/lib/map/sheet-heights';

interface MapSheetSkeletonProps {
  isInTabs?: boolean;
  /** The same value as the MapSheetScreen that replaces the skeleton. */
  middleHeight?: number;
}

export function MapSheetSkeleton({
  isInTabs = false,
  middleHeight = DEFAULT_MIDDLE_HEIGHT,
}: MapSheetSkeletonProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const height = middleHeight <= 1 ? (`${middleHeight * 100}%` as const) : middleHeight;

  return (
    <View style={[styles.screen, { backgroundColor: tints.success }]}>
      {!isInTabs && <MapTopBar left={<MapBackButton />} />}
      <View
        accessible
        role="progressbar"
        aria-label={t('ui.loading')}
        style={[styles.sheet, { height, backgroundColor: colors.background }]}
      >
        <Skeleton height={28} width="65%" />
        <Skeleton height={16} width="45%" />
        <View style={styles.stats}>
          <Skeleton height={44} width="28%" radius={radii.tile} />
          <Skeleton height={44} width="28%" radius={radii.tile} />
          <Skeleton height={44} width="28%" radius={radii.tile} />
        </View>
        <Skeleton height={120} />
        <Skeleton height={160} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  stats: { flexDirection: 'row', justifyContent: 'space-between' },
});
