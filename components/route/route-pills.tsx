import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DIFFICULTY_TONES } from '@/components/route/route-style';
import { Pill } from '@/components/ui/pill';
import { PillRow } from '@/components/ui/pill-row';
import type { Route } from '@/lib/api/generated/types.gen';
import { formatSeason } from '@/lib/catalog/route-labels';
import { useFormatter } from '@/stores/use-formatter';

interface RoutePillsProps {
  route: Route;
  /** Further pills for the same row. */
  children?: ReactNode;
}

export function RoutePills({ route, children }: RoutePillsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <PillRow>
      <Pill
        icon="image-filter-hdr"
        tone={DIFFICULTY_TONES[route.difficulty]}
        label={t(`common.difficulty.${route.difficulty}`)}
      />
      {route.bestMonths.length > 0 && (
        <Pill
          icon="white-balance-sunny"
          tone="success"
          label={formatSeason(t, format, route.bestMonths)}
        />
      )}
      {route.transportAccess && <Pill icon="train" tone="info" label={t('route.carFree')} />}
      {children}
    </PillRow>
  );
}
