import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordingIndicator } from '@/components/navigate/recording-indicator';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { getRoleProps } from '@/components/ui/role-props';
import { Touchable } from '@/components/ui/touchable';
import { fonts, spacing, useTheme } from '@/constants/theme';

export const TABS = [
  { routeName: 'index', labelKey: 'discover', icon: 'compass-outline' },
  { routeName: 'plans', labelKey: 'plans', icon: 'calendar-text-outline' },
  { routeName: 'navigate', labelKey: 'navigate', icon: 'navigation-variant-outline' },
  { routeName: 'activities', labelKey: 'activities', icon: 'chart-timeline-variant' },
  { routeName: 'profile', labelKey: 'profile', icon: 'account-circle-outline' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedRoute = state.routes[state.index];

  function selectTab(routeName: string): void {
    // Lists scroll to their top on this event.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== selectedRoute.name) navigation.navigate(routeName);
  }

  return (
    <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
      {selectedRoute.name !== 'navigate' && <RecordingIndicator />}
      <View {...getRoleProps('tablist')} style={[styles.tabs, { borderColor: colors.border }]}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = routeName === selectedRoute.name;
          const color = isSelected ? 'primary' : 'textMuted';
          const label = t(`common.tab.${labelKey}`);
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              style={styles.tab}
              onPress={() => selectTab(routeName)}
            >
              <Icon name={icon} size={25} color={color} />
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  label: { fontFamily: fonts.semibold },
});
