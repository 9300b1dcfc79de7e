import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { usePlanSettings } from '@/components/planner/settings/use-plan-settings';
import type { OpenSheet } from '@/components/planner/use-planner-sheet';
import { Chip } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';

interface SettingChipsProps {
  loadedPlan: LoadedPlan;
  onOpenSheet: OpenSheet;
}

export function SettingChips({ loadedPlan, onOpenSheet }: SettingChipsProps): ReactElement {
  const { t } = useTranslation();
  const settings = usePlanSettings(loadedPlan);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {settings.map(({ kind, icon, label, value }) => (
        <Chip
          key={kind}
          icon={icon}
          label={value}
          aria-label={t('planner.header.setting', { label, value })}
          onPress={() => onOpenSheet({ kind })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
