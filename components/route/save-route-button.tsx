import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import type { Route } from '@/lib/api/generated/types.gen';
import { useStores } from '@/stores/stores-context';
import { useRecord } from '@/stores/use-records';

export function SaveRouteButton({ route: { id, name } }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const { records } = useStores();
  const isSaved = useRecord('savedRoute', id) !== undefined;

  function toggleSaved(): void {
    const { save, remove } = records.savedRoute.getState();
    void (isSaved ? remove(id) : save(id, { routeId: id }));
  }

  return (
    <IconButton
      hasHaptic
      variant="glass"
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'route.unsave' : 'route.save', { name })}
      onPress={toggleSaved}
    />
  );
}
