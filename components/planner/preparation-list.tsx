import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineMapRow } from '@/components/offline/offline-map-row';
import { useShareActions } from '@/components/planner/use-share-actions';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { spacing } from '@/constants/theme';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';

export function PreparationList({ loadedPlan }: { loadedPlan: LoadedPlan }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const shareActions = useShareActions(loadedPlan);
  const { route } = loadedPlan;

  return (
    <ListGroup title={t('planner.menu.beforeYouGo')} style={{ marginTop: spacing.sm }}>
      <OfflineMapRow route={route} />
      {shareActions.map(({ label, ...action }) => (
        <ListRow key={label} title={label} {...action} />
      ))}
      <ListRow
        title={t('planner.menu.aboutTrek')}
        subtitle={route.name}
        icon="information-outline"
        hasChevron
        onPress={() => router.push(`/route/${route.id}`)}
      />
    </ListGroup>
  );
}
