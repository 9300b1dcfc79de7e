import { useTranslation } from 'react-i18next';

import { useGpxExport } from '@/components/gpx/use-gpx-export';
import type { Action } from '@/components/ui/action';
import { useToast } from '@/components/ui/use-toast';
import { formatItineraryText } from '@/lib/plan/itinerary-text';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { useServices } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';

/** Returns the actions that send a plan out of the app: as text and as GPX. */
export function useShareActions(loadedPlan: LoadedPlan): Action[] {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { exportPlan } = useGpxExport();
  const format = useFormatter();
  const showToast = useToast();

  function shareItinerary(): void {
    sharing
      .shareText(formatItineraryText(loadedPlan, t, format))
      .catch(() => showToast(t('planner.menu.shareFailed')));
  }

  return [
    { label: t('planner.menu.share'), icon: 'share-variant-outline', onPress: shareItinerary },
    {
      label: t('planner.menu.exportGpx'),
      icon: 'export-variant',
      onPress: () => exportPlan(loadedPlan),
    },
  ];
}
