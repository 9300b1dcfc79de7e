import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PickerSection } from '@/components/preferences/picker-section';
import {
  EffortPreferences,
  LandscapePreferences,
  TimePreferences,
} from '@/components/preferences/preference-sections';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { usePreferences } from '@/stores/use-preferences';
import { useUpdatePreferences } from '@/stores/use-update-preferences';

/** Saves each change at once, as the other settings do. */
export function PreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  const sectionProps = { preferences: usePreferences(), onChange: useUpdatePreferences() };
  return (
    <Screen title={t('onboarding.preferencesTitle')} contentStyle={styles.content}>
      <TimePreferences {...sectionProps} />
      <PickerSection title={t('onboarding.landscapes')}>
        <LandscapePreferences {...sectionProps} />
      </PickerSection>
      <EffortPreferences {...sectionProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
