import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { POI_STYLES } from '@/components/ui/poi-style';
import type { PoiFilter } from '@/lib/stage-editor/poi-filters';

interface PoiFilterChipsProps {
  filters: PoiFilter[];
  selectedFilter: PoiFilter;
  onSelect: (filter: PoiFilter) => void;
}

export function PoiFilterChips({
  filters,
  selectedFilter,
  onSelect,
}: PoiFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow role="radiogroup" aria-label={t('stageEditor.filters')}>
      {filters.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          icon={filter === 'overnight' ? 'weather-night' : POI_STYLES[filter].icon}
          label={t(filter === 'overnight' ? 'stageEditor.sleepFilter' : `common.poiType.${filter}`)}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipRow>
  );
}
