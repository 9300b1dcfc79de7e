import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteCustomRoute } from '@/components/gpx/use-delete-custom-route';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { MAX_NAME_LENGTH } from '@/lib/plan/plan-limits';
import { useStores } from '@/stores/stores-context';

/** Renders nothing for a catalogue route. */
export function CustomRouteActions({ route }: { route: LoadedRoute }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { customRoutes } = useStores();
  const deleteCustomRoute = useDeleteCustomRoute(route);
  const [isRenaming, setIsRenaming] = useState(false);
  if (route.source !== 'custom') return null;

  return (
    <>
      <ListGroup title={t('gpx.custom.actionsTitle')}>
        <ListRow
          icon="pencil-outline"
          title={t('gpx.custom.rename')}
          onPress={() => setIsRenaming(true)}
        />
        {route.pois.length > 0 && (
          <ListRow
            icon="map-marker-outline"
            title={t('gpx.custom.editPois')}
            hasChevron
            onPress={() => router.push(`/route/${route.id}/edit`)}
          />
        )}
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('gpx.custom.delete')}
          onPress={deleteCustomRoute}
        />
      </ListGroup>
      <TextPromptSheet
        isOpen={isRenaming}
        title={t('gpx.custom.rename')}
        label={t('gpx.custom.nameLabel')}
        initialValue={route.name}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={(name) => customRoutes.getState().updateRoute(route.id, { name })}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
