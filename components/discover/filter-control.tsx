import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DayRangePicker } from '@/components/preferences/day-range-picker';
import { LandscapePicker } from '@/components/preferences/landscape-picker';
import { MonthPicker } from '@/components/preferences/month-picker';
import { PickerSection } from '@/components/preferences/picker-section';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { type FilterName, LOW_FITNESS_MAX_STAGE_KM } from '@/lib/catalog/route-filters';
import { FITNESS_LEVELS } from '@/lib/catalog/route-traits';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';

const POPULARITY_OPTIONS = ['any', 'quiet', 'popular'] as const;

export function FilterControl({ name }: { name: FilterName }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { filters, updateFilters } = useStore(useStores().discover);
  const fitness = filters.fitness ?? 'any';

  switch (name) {
    case 'duration':
      return <DayRangePicker value={filters} onChange={updateFilters} />;
    case 'months':
      return (
        <MonthPicker value={filters.months} onChange={(months) => updateFilters({ months })} />
      );
    case 'landscapes':
      return (
        <LandscapePicker
          value={filters.landscapes}
          onChange={(landscapes) => updateFilters({ landscapes })}
        />
      );
    case 'fitness':
      return (
        <PickerSection
          hint={t(`discover.filters.fitnessHints.${fitness}`, {
            distance: format.formatDistance(LOW_FITNESS_MAX_STAGE_KM),
          })}
        >
          <SegmentedControl
            label={t('discover.filters.fitness')}
            options={[
              { value: 'any', label: t('discover.filters.any') },
              ...FITNESS_LEVELS.map((value) => ({ value, label: t(`common.fitness.${value}`) })),
            ]}
            value={fitness}
            onChange={(value) => updateFilters({ fitness: value === 'any' ? null : value })}
          />
        </PickerSection>
      );
    case 'popularity':
      return (
        <SegmentedControl
          label={t('discover.filters.popularity')}
          options={POPULARITY_OPTIONS.map((value) => ({
            value,
            label: t(`discover.filters.${value}`),
          }))}
          value={filters.popularity}
          onChange={(popularity) => updateFilters({ popularity })}
        />
      );
    case 'transport':
      return (
        <ListGroup>
          <ListRow
            role="checkbox"
            icon="train"
            title={t('discover.filters.transportOption')}
            subtitle={t('discover.filters.transportHint')}
            isChecked={filters.needsTransportAccess}
            onPress={() => updateFilters({ needsTransportAccess: !filters.needsTransportAccess })}
          />
        </ListGroup>
      );
  }
}
