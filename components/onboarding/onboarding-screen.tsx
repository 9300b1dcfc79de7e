import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SafetyNotice } from '@/components/legal/safety-notice';
import { OnboardingPage } from '@/components/onboarding/onboarding-page';
import {
  EffortPreferences,
  LandscapePreferences,
  TimePreferences,
} from '@/components/preferences/preference-sections';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useAndroidBack } from '@/components/ui/use-android-back';
import { spacing } from '@/constants/theme';
import type { PreferencesData } from '@/lib/api/generated/types.gen';
import { useStores } from '@/stores/stores-context';
import { usePreferences } from '@/stores/use-preferences';
import { useUpdatePreferences } from '@/stores/use-update-preferences';

const STEPS = [
  { name: 'time', Content: TimePreferences, landscape: 'lakes' },
  { name: 'landscapes', Content: LandscapePreferences, landscape: 'mountains' },
  { name: 'effort', Content: EffortPreferences, landscape: 'glaciers' },
  { name: 'safety', Content: SafetyNotice, landscape: 'forest' },
] as const;
const SAFETY_STEP_INDEX = STEPS.length - 1;
const PICKER_STEP_COUNT = SAFETY_STEP_INDEX;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings, services } = useStores();
  const storedPreferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [changes, setChanges] = useState<Partial<PreferencesData>>({});
  const [stepIndex, setStepIndex] = useState(0);
  const { name, Content, landscape } = STEPS[stepIndex];
  const stepNumber = Math.min(stepIndex + 1, PICKER_STEP_COUNT);

  useAndroidBack(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  async function finishOnboarding(): Promise<void> {
    await updatePreferences(changes);
    services.haptics.play('success');
    await settings.getState().update({ isOnboarded: true });
  }

  return (
    <OnboardingPage
      picture={{ landscape, seed: name }}
      footer={
        <>
          {stepIndex > 0 && (
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={() => setStepIndex(stepIndex - 1)}
              style={styles.backButton}
            />
          )}
          {stepIndex === SAFETY_STEP_INDEX ? (
            <Button
              label={t('onboarding.understand')}
              onPress={finishOnboarding}
              style={styles.nextButton}
            />
          ) : (
            <Button
              label={t('common.continue')}
              onPress={() => setStepIndex(stepIndex + 1)}
              style={styles.nextButton}
            />
          )}
        </>
      }
    >
      <ProgressBar
        label={t('onboarding.progress', { number: stepNumber, total: PICKER_STEP_COUNT })}
        progress={stepNumber / PICKER_STEP_COUNT}
        segmentCount={PICKER_STEP_COUNT}
        style={styles.progress}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {t(`onboarding.steps.${name}.title`)}
        </AppText>
        <AppText color="textMuted">{t(`onboarding.steps.${name}.subtitle`)}</AppText>
      </View>
      <Content
        preferences={{ ...storedPreferences, ...changes }}
        onChange={(nextChanges) => setChanges({ ...changes, ...nextChanges })}
      />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  progress: { height: 4, marginHorizontal: spacing.xs },
  titles: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  backButton: { flexGrow: 1 },
  nextButton: { flexGrow: 4 },
});
