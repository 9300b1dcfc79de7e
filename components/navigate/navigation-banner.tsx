import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { describeNotice } from '@/components/navigate/describe-notice';
import { useAccessProblem } from '@/components/navigate/use-access-problem';
import { useAlertStatus } from '@/components/navigate/use-alert-status';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import type { NavigationNotice } from '@/lib/navigation/navigation-notice';
import type { PlanRoute } from '@/lib/plan/plan-route';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';

interface NavigationBannerProps {
  notice: NavigationNotice | null;
  planRoute: PlanRoute | undefined;
}

function AlertLimitation({ lineToleranceM }: { lineToleranceM: number }): ReactElement | null {
  const { limitation, icon, tone, onPress } = useAlertStatus(lineToleranceM);
  if (limitation === undefined) return null;

  const props = { label: limitation, icon, tone, style: styles.limitation };
  if (!onPress) return <Pill variant="glass" {...props} />;
  return <Button variant="secondary" size="small" onPress={onPress} {...props} />;
}

function StatusBanner({ notice, planRoute }: NavigationBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormatter();
  const accessProblem = useAccessProblem();

  if (accessProblem) {
    return (
      <Banner
        variant="solid"
        tone="warning"
        icon="map-marker-off-outline"
        title={t(`navigation.access.${accessProblem.reason}.title`)}
        message={t('navigation.access.hint')}
        action={{ label: t('navigation.access.openSettings'), onPress: accessProblem.openSettings }}
      />
    );
  }
  if (notice) return <Banner variant="solid" {...describeNotice(notice, t, format)} />;
  return planRoute ? <AlertLimitation lineToleranceM={planRoute.lineToleranceM} /> : null;
}

export function NavigationBanner(props: NavigationBannerProps): ReactElement {
  const { t } = useTranslation();
  const hasSaveError = useStore(useStores().recording, (state) => state.recording?.hasSaveError);

  return (
    <>
      <StatusBanner {...props} />
      {hasSaveError && (
        <Banner
          variant="solid"
          tone="danger"
          icon="content-save-alert-outline"
          title={t('navigation.banner.diskFull')}
          message={t('navigation.banner.diskFullMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  limitation: { alignSelf: 'flex-start' },
});
