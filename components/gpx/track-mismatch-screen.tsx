import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileProblem } from '@/components/gpx/file-problem';
import { Screen } from '@/components/ui/screen';
import type { Route } from '@/lib/api/generated/types.gen';
import type { TrackMismatch } from '@/lib/custom-route/align-track';
import { useFormatter } from '@/stores/use-formatter';

interface TrackMismatchScreenProps {
  outline: Route;
  fileName: string;
  mismatch: TrackMismatch;
}

export function TrackMismatchScreen({
  outline,
  fileName,
  mismatch,
}: TrackMismatchScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormatter();
  const distanceKm = mismatch.reason === 'elsewhere' ? mismatch.separationKm : mismatch.trackKm;

  return (
    <Screen title={t('gpx.exact.title')}>
      <FileProblem
        icon="map-marker-off-outline"
        title={t(`gpx.exact.mismatch.${mismatch.reason}.title`)}
        message={t(`gpx.exact.mismatch.${mismatch.reason}.message`, {
          fileName,
          name: outline.name,
          distance: format.formatDistance(distanceKm),
          routeDistance: format.formatDistance(outline.distanceKm),
        })}
        secondaryAction={{
          label: t('gpx.exact.importInstead'),
          onPress: () => router.replace('/import-gpx'),
        }}
      />
    </Screen>
  );
}
