import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { PREMIUM_FEATURES, type PremiumFeature } from '@/lib/premium/entitlement';

const FEATURE_STYLES: Record<PremiumFeature, Pick<ListRowProps, 'icon' | 'tone'>> = {
  offlineMaps: { icon: 'map-check-outline', tone: 'success' },
  alerts: { icon: 'bell-ring-outline', tone: 'primary' },
  suggest: { icon: 'auto-fix', tone: 'info' },
};

export function FeatureList({
  firstFeature = 'offlineMaps',
}: {
  firstFeature?: PremiumFeature;
}): ReactElement {
  const { t } = useTranslation();
  const otherFeatures = PREMIUM_FEATURES.filter((feature) => feature !== firstFeature);
  return (
    <ListGroup>
      {[firstFeature, ...otherFeatures].map((feature) => (
        <ListRow
          key={feature}
          title={t(`premium.feature.${feature}.title`)}
          subtitle={t(`premium.feature.${feature}.text`)}
          {...FEATURE_STYLES[feature]}
        />
      ))}
    </ListGroup>
  );
}
