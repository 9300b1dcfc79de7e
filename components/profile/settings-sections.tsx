import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SelectRow } from '@/components/profile/select-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { zUnits } from '@/lib/api/generated/zod.gen';
import { formatDayRange } from '@/lib/catalog/route-labels';
import { FITNESS_LEVELS } from '@/lib/catalog/route-traits';
import { joinDetails } from '@/lib/format/join-details';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';
import { usePreferences } from '@/stores/use-preferences';
import { useUpdatePreferences } from '@/stores/use-update-preferences';

const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;

export function SettingsSections(): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const router = useRouter();
  const { settings } = useStores();
  const updatePreferences = useUpdatePreferences();
  const preferences = usePreferences();
  const appearance = useStore(settings, (state) => state.appearance);
  const summary = joinDetails([
    formatDayRange(t, preferences),
    format.formatMonthRanges(preferences.months),
  ]);

  return (
    <>
      <ListGroup title={t('profile.hiking')}>
        <ListRow
          icon="tune-variant"
          tone="success"
          title={t('profile.preferences')}
          subtitle={summary}
          hasChevron
          onPress={() => router.push('/preferences')}
        />
        <SelectRow
          icon="hiking"
          tone="success"
          title={t('profile.fitness')}
          hint={t('profile.fitnessHint')}
          options={FITNESS_LEVELS.map((value) => ({
            value,
            label: t(`common.fitness.${value}`),
            subtitle: t(`profile.fitnessDetail.${value}`),
          }))}
          value={preferences.fitness}
          onChange={(fitness) => updatePreferences({ fitness })}
        />
        <ListRow
          icon="map-check-outline"
          tone="success"
          title={t('profile.offlineMaps')}
          hasChevron
          onPress={() => router.push('/offline-maps')}
        />
      </ListGroup>
      <ListGroup title={t('profile.display')}>
        <SelectRow
          icon="ruler"
          tone="info"
          title={t('profile.units')}
          options={zUnits.options.map((value) => ({
            value,
            label: t(`profile.unitSystem.${value}`),
            subtitle: t(`profile.unitDetail.${value}`),
          }))}
          value={preferences.units}
          onChange={(units) => updatePreferences({ units })}
        />
        <SelectRow
          icon="theme-light-dark"
          tone="info"
          title={t('profile.appearance')}
          options={APPEARANCE_SETTINGS.map((value) => ({
            value,
            label: t(`profile.appearanceSetting.${value}`),
          }))}
          value={appearance}
          onChange={(value) => settings.getState().update({ appearance: value })}
        />
      </ListGroup>
    </>
  );
}
