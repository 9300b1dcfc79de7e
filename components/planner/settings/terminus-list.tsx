import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { POI_STYLES } from '@/components/ui/poi-style';
import { TextField } from '@/components/ui/text-field';
import { parseSearchTerms } from '@/lib/catalog/search-text';
import { joinDetails } from '@/lib/format/join-details';
import type { Terminus } from '@/lib/plan/section-edits';
import { isSameTerminus, type TerminusOption } from '@/lib/plan/termini';

const MIN_SEARCHABLE_COUNT = 10;
const MAX_VISIBLE_COUNT = 100;
const WAYMARK_STYLE = { icon: 'map-marker-outline', tone: 'neutral' } as const;

interface TerminusListProps {
  termini: TerminusOption[];
  selectedTerminus: Terminus | null;
  onSelect: (terminus: Terminus) => void;
}

export function TerminusList({
  termini,
  selectedTerminus,
  onSelect,
}: TerminusListProps): ReactElement {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const [query, setQuery] = useState('');

  function getName({ poi, routeKm }: TerminusOption): string {
    return poi?.name ?? labels.formatWaymark(routeKm);
  }

  function getDetails({ poi, routeKm }: TerminusOption): string | undefined {
    if (!poi) return undefined;
    return joinDetails([t(`common.poiType.${poi.type}`), labels.formatWaymark(routeKm)]);
  }

  const terms = parseSearchTerms(query);
  const matches = termini.filter((option) => {
    const name = parseSearchTerms(getName(option)).join(' ');
    return terms.every((term) => name.includes(term));
  });

  return (
    <>
      {termini.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label={t('planner.section.search')}
          placeholder={t('planner.section.search')}
          isLabelHidden
          icon="magnify"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <EmptyState icon="map-search-outline" title={t('planner.section.noMatch')} />
      ) : (
        <ListGroup
          role="radiogroup"
          footnote={
            matches.length > MAX_VISIBLE_COUNT ? t('planner.section.moreResults') : undefined
          }
        >
          {matches.slice(0, MAX_VISIBLE_COUNT).map((option) => (
            <ListRow
              key={option.poiId ?? option.routeKm}
              {...(option.poi ? POI_STYLES[option.poi.type] : WAYMARK_STYLE)}
              title={getName(option)}
              subtitle={getDetails(option)}
              isChecked={selectedTerminus !== null && isSameTerminus(option, selectedTerminus)}
              onPress={() => onSelect(option)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
