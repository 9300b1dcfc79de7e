import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayRangePicker } from '@/components/preferences/day-range-picker';
import { LandscapePicker } from '@/components/preferences/landscape-picker';
import { MonthPicker } from '@/components/preferences/month-picker';
import { PickerSection } from '@/components/preferences/picker-section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { PreferencesData } from '@/lib/api/generated/types.gen';
import { formatRemoteness } from '@/lib/catalog/route-labels';
import {
  DIFFICULTIES,
  FITNESS_LEVELS,
  getDifficultiesUpTo,
  getTopDifficulty,
  REMOTENESS_LEVELS,
} from '@/lib/catalog/route-traits';

export interface PreferenceSectionProps {
  preferences: PreferencesData;
  onChange: (changes: Partial<PreferencesData>) => void;
}

export function TimePreferences({ preferences, onChange }: PreferenceSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PickerSection title={t('onboarding.duration')}>
        <DayRangePicker value={preferences} onChange={onChange} />
      </PickerSection>
      <PickerSection
        title={t('onboarding.months')}
        detail={preferences.months.length === 0 ? t('onboarding.anyMonth') : undefined}
      >
        <MonthPicker value={preferences.months} onChange={(months) => onChange({ months })} />
      </PickerSection>
    </>
  );
}

export function LandscapePreferences({
  preferences,
  onChange,
}: PreferenceSectionProps): ReactElement {
  return (
    <LandscapePicker
      value={preferences.landscapes}
      onChange={(landscapes) => onChange({ landscapes })}
    />
  );
}

export function EffortPreferences({ preferences, onChange }: PreferenceSectionProps): ReactElement {
  const { t } = useTranslation();
  const topDifficulty = getTopDifficulty(preferences.difficulty) ?? 'easy';
  const remoteness = REMOTENESS_LEVELS[preferences.maxRemoteness - 1];
  return (
    <>
      <PickerSection
        title={t('onboarding.difficulty')}
        hint={t(`onboarding.difficultyHints.${topDifficulty}`)}
      >
        <SegmentedControl
          label={t('onboarding.difficulty')}
          options={DIFFICULTIES.map((value) => ({ value, label: t(`common.difficulty.${value}`) }))}
          value={topDifficulty}
          onChange={(difficulty) => onChange({ difficulty: getDifficultiesUpTo(difficulty) })}
        />
      </PickerSection>
      <PickerSection
        title={t('onboarding.remoteness')}
        hint={`${formatRemoteness(t, remoteness)}. ${t(`onboarding.remotenessHints.level${remoteness}`)}`}
      >
        <SegmentedControl
          label={t('onboarding.remoteness')}
          options={REMOTENESS_LEVELS.map((value) => ({ value, label: String(value) }))}
          value={remoteness}
          onChange={(maxRemoteness) => onChange({ maxRemoteness })}
        />
      </PickerSection>
      <PickerSection title={t('onboarding.fitness')} hint={t('onboarding.fitnessHint')}>
        <SegmentedControl
          label={t('onboarding.fitness')}
          options={FITNESS_LEVELS.map((value) => ({ value, label: t(`common.fitness.${value}`) }))}
          value={preferences.fitness}
          onChange={(fitness) => onChange({ fitness })}
        />
      </PickerSection>
    </>
  );
}
