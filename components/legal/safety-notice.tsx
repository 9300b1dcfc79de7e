import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

const TOPICS = [
  { key: 'aid', icon: 'map-legend', tone: 'primary' },
  { key: 'conditions', icon: 'weather-lightning-rainy', tone: 'info' },
  { key: 'equipment', icon: 'bag-personal-outline', tone: 'success' },
] as const;

export function SafetyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {TOPICS.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`legal.safety.${key}.title`)}
          subtitle={t(`legal.safety.${key}.text`)}
        />
      ))}
    </ListGroup>
  );
}
