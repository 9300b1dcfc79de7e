import { group } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { ListRow } from '@/components/ui/list-row';
import { PagedListGroup } from '@/components/ui/paged-list-group';
import { POI_STYLES } from '@/components/ui/poi-style';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import type { Poi, PoiType } from '@/lib/api/generated/types.gen';
import { zPoiType } from '@/lib/api/generated/zod.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { joinDetails } from '@/lib/format/join-details';
import { isOvernightPoi } from '@/lib/plan/plan-pois';

const INITIAL_POI_COUNT = 5;

export interface PoiSectionProps {
  route: LoadedRoute;
  onPoiPress: (poi: Poi) => void;
}

/** Lists the POIs one type at a time. Transport has a section of its own. */
export function PoiSection({ route, onPoiPress }: PoiSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const [chosenType, setChosenType] = useState<PoiType>();
  const poisByType = group(route.pois, ({ type }) => type);
  const types: PoiType[] = zPoiType.options.filter(
    (type) => type !== 'transport' && poisByType.has(type),
  );
  if (types.length === 0) return null;
  const selectedType = chosenType && types.includes(chosenType) ? chosenType : types[0];

  return (
    <View style={styles.section}>
      <SectionHeader title={t('route.pois.title')} />
      <ChipRow role="radiogroup" aria-label={t('route.pois.title')}>
        {types.map((type) => (
          <Chip
            key={type}
            role="radio"
            icon={POI_STYLES[type].icon}
            label={joinDetails([t(`common.poiType.${type}`), String(poisByType.get(type)?.length)])}
            isSelected={type === selectedType}
            onPress={() => setChosenType(type)}
          />
        ))}
      </ChipRow>
      <PagedListGroup
        key={selectedType}
        items={poisByType.get(selectedType) ?? []}
        initialCount={INITIAL_POI_COUNT}
        renderItem={(poi) => (
          <ListRow
            key={poi.id}
            hasChevron
            title={poi.name}
            subtitle={joinDetails([
              labels.formatWaymark(poi.routeKm),
              isOvernightPoi(poi) && labels.formatSeason(poi),
            ])}
            onPress={() => onPoiPress(poi)}
            {...POI_STYLES[poi.type]}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
