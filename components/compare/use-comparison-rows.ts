import { useTranslation } from 'react-i18next';

import type { Route } from '@/lib/api/generated/types.gen';
import { computeMatchScore } from '@/lib/catalog/match-score';
import { formatElevationChange, formatRemoteness, formatSeason } from '@/lib/catalog/route-labels';
import { useFormatter } from '@/stores/use-formatter';
import { usePreferences } from '@/stores/use-preferences';

export interface ComparisonRow {
  label: string;
  formatValue: (route: Route) => string;
  /** When present, each cell has a bar in proportion to the largest magnitude of the row. */
  getMagnitude?: (route: Route) => number;
}

export function useComparisonRows(): ComparisonRow[] {
  const { t } = useTranslation();
  const format = useFormatter();
  const preferences = usePreferences();

  return [
    {
      label: t('common.distance'),
      formatValue: ({ distanceKm }) => format.formatDistance(distanceKm),
      getMagnitude: ({ distanceKm }) => distanceKm,
    },
    {
      label: t('common.ascent'),
      formatValue: (route) => formatElevationChange(format, route, route.ascentM),
      getMagnitude: ({ ascentM }) => ascentM,
    },
    {
      label: t('common.descent'),
      formatValue: (route) => formatElevationChange(format, route, route.descentM),
      getMagnitude: ({ descentM }) => descentM,
    },
    {
      label: t('discover.compare.days'),
      formatValue: ({ days }) => String(days),
      getMagnitude: ({ days }) => days,
    },
    {
      label: t('discover.compare.difficulty'),
      formatValue: ({ difficulty }) => t(`common.difficulty.${difficulty}`),
    },
    {
      label: t('discover.compare.bestMonths'),
      formatValue: ({ bestMonths }) => formatSeason(t, format, bestMonths),
    },
    { label: t('route.huts'), formatValue: ({ hutCount }) => String(hutCount) },
    {
      label: t('discover.compare.longestDay'),
      formatValue: ({ longestStageKm }) => format.formatDistance(longestStageKm),
    },
    {
      label: t('discover.compare.remoteness'),
      formatValue: ({ remoteness }) => formatRemoteness(t, remoteness),
    },
    {
      label: t('discover.filters.transport'),
      formatValue: ({ transportAccess }) => t(`discover.compare.${transportAccess ? 'yes' : 'no'}`),
    },
    {
      label: t('discover.compare.match'),
      formatValue: (route) =>
        t('discover.compare.score', { score: Math.round(computeMatchScore(route, preferences)) }),
    },
  ];
}
