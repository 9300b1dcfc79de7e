import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANDSCAPE_ICONS } from '@/components/route/route-style';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { PillRow } from '@/components/ui/pill-row';
import { TitledCard } from '@/components/ui/titled-card';
import { useToast } from '@/components/ui/use-toast';
import type { Route } from '@/lib/api/generated/types.gen';
import { formatRemoteness } from '@/lib/catalog/route-labels';
import { useServices } from '@/stores/stores-context';

export function AboutSection({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();
  const { permitNote, officialUrl } = route;

  function openWebsite(url: string): void {
    links.openUrl(url).catch(() => showToast(t('route.linkError')));
  }

  return (
    <>
      <TitledCard title={t('route.about')}>
        <AppText>{route.summary}</AppText>
        <PillRow>
          {route.landscapes.map((landscape) => (
            <Pill
              key={landscape}
              icon={LANDSCAPE_ICONS[landscape]}
              label={t(`common.landscape.${landscape}`)}
            />
          ))}
          <Pill icon="sign-direction" label={formatRemoteness(t, route.remoteness)} />
        </PillRow>
        {route.isSample && <Banner role="note" tone="neutral" message={t('route.sampleNote')} />}
      </TitledCard>
      {permitNote || officialUrl ? (
        <ListGroup>
          {permitNote ? (
            <ListRow
              icon="ticket-confirmation-outline"
              tone="warning"
              title={t('route.permits')}
              subtitle={permitNote}
            />
          ) : null}
          {officialUrl ? (
            <ListRow
              hasChevron
              role="link"
              icon="web"
              title={t('route.officialSite')}
              subtitle={new URL(officialUrl).hostname.replace(/^www\./, '')}
              onPress={() => openWebsite(officialUrl)}
            />
          ) : null}
        </ListGroup>
      ) : null}
    </>
  );
}
