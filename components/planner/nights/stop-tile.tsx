import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { POI_STYLES } from '@/components/ui/poi-style';
import type { ItineraryDay } from '@/lib/plan/itinerary';

/** The icon of where a day ends. */
export function StopTile({ day }: { day: ItineraryDay }): ReactElement {
  if (day.isLastDay) return <IconTile icon="flag-checkered" tone="text" />;
  if (day.stage.customStopName) return <IconTile icon="map-marker-outline" tone="neutral" />;
  if (day.overnightPoi) return <IconTile {...POI_STYLES[day.overnightPoi.type]} />;
  return <IconTile icon="map-marker-question-outline" tone="primary" />;
}
