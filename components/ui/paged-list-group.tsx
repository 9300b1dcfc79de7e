import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';

const PAGE_SIZE = 40;

interface PagedListGroupProps<Item> {
  title?: string;
  items: readonly Item[];
  initialCount: number;
  /** The returned element needs a `key`. */
  renderItem: (item: Item) => ReactElement;
}

/** A `ListGroup` that starts short and grows by pages, for a long list inside a scroll view. */
export function PagedListGroup<Item>({
  title,
  items,
  initialCount,
  renderItem,
}: PagedListGroupProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [requestedCount, setRequestedCount] = useState(initialCount);
  // One remaining row takes no more room than the button that would reveal it.
  const visibleCount = items.length <= requestedCount + 1 ? items.length : requestedCount;
  const nextPageCount = Math.min(PAGE_SIZE, items.length - visibleCount);

  return (
    <ListGroup title={title}>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextPageCount > 0 && (
        <Button
          variant="plain"
          size="small"
          icon="chevron-down"
          label={t('ui.showMore', { count: nextPageCount })}
          onPress={() => setRequestedCount(visibleCount + nextPageCount)}
        />
      )}
    </ListGroup>
  );
}
