import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPARISON_TONES } from '@/components/charts/profile-comparison';
import { type ComparisonRow, useComparisonRows } from '@/components/compare/use-comparison-rows';
import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { radii, spacing, useTheme } from '@/constants/theme';
import type { Route } from '@/lib/api/generated/types.gen';

/** Three columns cannot hold larger text without breaking inside words and numbers. */
export const MAX_COLUMN_FONT_SCALE = 1.3;
const MAX_BAR_PERCENT = 90;

export function ComparisonTable({ routes }: { routes: Route[] }): ReactElement {
  const rows = useComparisonRows();
  return (
    <ListGroup>
      {rows.map((row) => (
        <TableRow key={row.label} routes={routes} {...row} />
      ))}
    </ListGroup>
  );
}

function TableRow({
  routes,
  label,
  formatValue,
  getMagnitude,
}: ComparisonRow & { routes: Route[] }): ReactElement {
  const { colors } = useTheme();
  const magnitudes = getMagnitude && routes.map(getMagnitude);
  const description = routes.map((route) => `${route.name}: ${formatValue(route)}`).join('; ');

  return (
    <View accessible role="group" aria-label={`${label}. ${description}`} style={styles.row}>
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
      <View style={styles.cells}>
        {routes.map((route, index) => (
          <View key={route.id} style={styles.cell}>
            <AppText variant="label" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
              {formatValue(route)}
            </AppText>
            {magnitudes && (
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(MAX_BAR_PERCENT * magnitudes[index]) / Math.max(1, ...magnitudes)}%`,
                    backgroundColor: colors[COMPARISON_TONES[index]],
                  },
                ]}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
  bar: { height: 4, minWidth: 4, borderRadius: radii.full },
});
