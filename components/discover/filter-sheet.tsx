import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FilterControl } from '@/components/discover/filter-control';
import { PickerSection } from '@/components/preferences/picker-section';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { useAnnouncement } from '@/components/ui/use-announcement';
import {
  clearFilters,
  FILTER_NAMES,
  type FilterName,
  getActiveFilterNames,
} from '@/lib/catalog/route-filters';
import { useStores } from '@/stores/stores-context';

export type FilterScope = FilterName | 'all';

interface FilterSheetProps {
  /** `null` closes the sheet. */
  scope: FilterScope | null;
  resultCount: number;
  onClose: () => void;
}

/** Each change applies at once, so it is kept however the sheet closes. */
export function FilterSheet({ scope, resultCount, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { filters, updateFilters } = useStore(useStores().discover);
  const isSingle = scope !== null && scope !== 'all';
  const names = isSingle ? [scope] : FILTER_NAMES;
  const canReset = getActiveFilterNames(filters).some((name) => names.includes(name));
  const resultLabel = t('discover.filters.show', { count: resultCount });
  useAnnouncement(scope === null ? undefined : resultLabel);

  return (
    <ModalSheet
      isOpen={scope !== null}
      onClose={onClose}
      title={t(`discover.filters.${isSingle ? scope : 'title'}`)}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('discover.filters.reset')}
            isDisabled={!canReset}
            onPress={() => updateFilters(clearFilters(filters, names))}
          />
          <Button label={resultLabel} onPress={onClose} />
        </ButtonRow>
      }
    >
      {names.map((name) => (
        <PickerSection key={name} title={isSingle ? undefined : t(`discover.filters.${name}`)}>
          <FilterControl name={name} />
        </PickerSection>
      ))}
    </ModalSheet>
  );
}
