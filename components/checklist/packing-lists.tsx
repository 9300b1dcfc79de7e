import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRefusal } from '@/components/checklist/describe-refusal';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { POI_STYLES } from '@/components/ui/poi-style';
import { useToast } from '@/components/ui/use-toast';
import { findMissingTexts } from '@/lib/checklist';
import type { ChecklistItem } from '@/lib/records/record-types';
import { useStores } from '@/stores/stores-context';

const PACKING_LISTS = [
  { key: 'huts', style: POI_STYLES.hut },
  { key: 'camping', style: POI_STYLES.camp },
] as const;

interface PackingListsProps {
  planId: string;
  items: ChecklistItem[];
}

/** Offers each packing list that has items the checklist lacks. */
export function PackingLists({ planId, items }: PackingListsProps): ReactElement | null {
  const { t } = useTranslation();
  const { checklist } = useStores();
  const showToast = useToast();
  const packingItems = t('checklist.packingItems', { returnObjects: true });
  const packingLists = PACKING_LISTS.map((list) => ({
    ...list,
    texts: findMissingTexts([...packingItems[list.key], ...packingItems.common], items),
  })).filter(({ texts }) => texts.length > 0);

  function addItems(texts: string[]): void {
    for (const text of texts) {
      const refusal = checklist.getState().addItem(planId, text);
      if (refusal) return showToast(describeRefusal(refusal, t));
    }
    showToast(t('checklist.added', { count: texts.length }));
  }

  if (packingLists.length === 0) return null;
  return (
    <ListGroup title={t('checklist.packingLists')}>
      {packingLists.map(({ key, style, texts }) => (
        <ListRow
          key={key}
          {...style}
          title={t(`checklist.packingList.${key}`)}
          subtitle={t('checklist.itemCount', { count: texts.length })}
          trailing={<Icon name="plus" color="primary" />}
          onPress={() => addItems(texts)}
        />
      ))}
    </ListGroup>
  );
}
