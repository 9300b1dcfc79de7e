import { useNavigation, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadMapButton } from '@/components/offline/download-map-button';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { useStores } from '@/stores/stores-context';

export function RouteFooter({ route }: { route: LoadedRoute }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const { plans, services } = useStores();
  const [isCreating, setIsCreating] = useState(false);

  async function createPlan(): Promise<void> {
    // The second tap of a double tap arrives while the planner slides in.
    if (!navigation.isFocused()) return;
    setIsCreating(true);
    const planId = await plans
      .getState()
      .createPlan(route)
      .finally(() => setIsCreating(false));
    services.haptics.play('success');
    router.push(`/plan/${planId}`);
  }

  return (
    <ButtonRow>
      <DownloadMapButton route={route} />
      <Button label={t('route.plan')} isBusy={isCreating} onPress={createPlan} />
    </ButtonRow>
  );
}
