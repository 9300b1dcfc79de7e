import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/account/account-section';
import { useOpenTerms } from '@/components/legal/use-open-terms';
import { SubscriptionSection } from '@/components/premium/subscription-section';
import { SettingsSections } from '@/components/profile/settings-sections';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { APP_VERSION } from '@/constants/app-config';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const openTerms = useOpenTerms();
  return (
    <Screen header="large" title={t('common.tab.profile')}>
      <AccountSection />
      <SettingsSections />
      <SubscriptionSection />
      <ListGroup
        title={t('profile.about')}
        footnote={t('profile.version', { version: APP_VERSION })}
      >
        <ListRow
          icon="shield-alert-outline"
          tone="warning"
          title={t('legal.safety.title')}
          hasChevron
          onPress={() => router.push('/safety')}
        />
        <ListRow
          icon="lock-outline"
          tone="textMuted"
          title={t('legal.privacy.title')}
          hasChevron
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon="file-document-outline"
          tone="textMuted"
          title={t('legal.terms.title')}
          hasChevron
          onPress={openTerms}
        />
      </ListGroup>
    </Screen>
  );
}
