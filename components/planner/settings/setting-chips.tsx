import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlanSettings } from '@/components/planner/settings/use-plan-settings';
import type { OpenSheet } from '@/components/planner/use-planner-sheet';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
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
    <ChipRow style={styles.row}>
      {settings.map(({ kind, icon, label, value }) => (
        <Chip
          key={kind}
          icon={icon}
          label={value}
          aria-label={t('planner.header.setting', { label, value })}
          onPress={() => onOpenSheet({ kind })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: -spacing.xs } });
