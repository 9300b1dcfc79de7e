import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useToast } from '@/components/ui/use-toast';
import { radii, spacing, useTheme } from '@/constants/theme';
import { cleanText } from '@/lib/custom-route/clean-text';
import { MAX_NAME_LENGTH } from '@/lib/plan/plan-limits';
import type { UnresolvedConflict } from '@/lib/sync/sync-summary';
import { useStores } from '@/stores/stores-context';
import { useConflicts } from '@/stores/use-sync-summary';

function ConflictCard({ conflict }: { conflict: UnresolvedConflict }): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { services, sync } = useStores();
  const showToast = useToast();
  const { title } = conflict.plan;
  const cause = conflict.isPlanDeleted ? 'deleted' : conflict.origin;

  async function keepCopy(): Promise<void> {
    const maxTitleLength = MAX_NAME_LENGTH - t('account.conflict.copyTitle', { title: '' }).length;
    const copyTitle = t('account.conflict.copyTitle', { title: cleanText(title, maxTitleLength) });
    await sync.getState().keepConflictCopy(conflict, copyTitle);
    services.haptics.play('success');
    showToast(t('account.conflict.kept', { title: copyTitle }));
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await services.dialogs.confirm({
      title: t('account.conflict.discardTitle'),
      message: t('account.conflict.discardMessage', { title }),
      confirmLabel: t('account.conflict.discard'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await sync.getState().discardConflict(conflict);
  }

  return (
    <View style={[styles.card, { backgroundColor: tints.warning }]}>
      <Banner
        tone="warning"
        icon="sync-alert"
        title={t(`account.conflict.${cause}.title`, { title })}
        message={t(`account.conflict.${cause}.message`)}
        style={styles.message}
      />
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            variant="secondary"
            size="small"
            tone="warning"
            label={t('account.conflict.discard')}
            onPress={confirmDiscard}
          />
          <Button
            size="small"
            tone="warning"
            label={t('account.conflict.keep')}
            onPress={keepCopy}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

interface SyncConflictBannerProps {
  /** Limits the banner to one plan. */
  planId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Offers a copy of plan edits that lost a conflict. Renders nothing if there are none. */
export function SyncConflictBanner({
  planId,
  style,
}: SyncConflictBannerProps): ReactElement | null {
  const conflicts = useConflicts().filter((conflict) => !planId || conflict.planId === planId);
  if (conflicts.length === 0) return null;
  return (
    <View style={[styles.list, style]}>
      {conflicts.map((conflict) => (
        <ConflictCard key={conflict.id} conflict={conflict} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { borderRadius: radii.card },
  message: { backgroundColor: 'transparent' },
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
