import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeatherChart } from '@/components/route/weather-chart';
import { Pill } from '@/components/ui/pill';
import { TitledCard } from '@/components/ui/titled-card';
import type { RouteDetail } from '@/lib/api/generated/types.gen';
import { formatSeason } from '@/lib/catalog/route-labels';
import { useFormatter } from '@/stores/use-formatter';

export function SeasonCard({ route }: { route: RouteDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { weather, bestMonths } = route;
  const hasWeather = weather.length > 0;
  const months = formatSeason(t, format, bestMonths);

  return (
    <TitledCard
      title={t('route.weather.title')}
      subtitle={hasWeather ? t('route.weather.disclaimer') : undefined}
      trailing={<Pill tone="success" label={t('route.weather.best', { months })} />}
    >
      {hasWeather && <WeatherChart weather={weather} bestMonths={bestMonths} />}
    </TitledCard>
  );
}
