import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FailedRecordList } from '@/components/account/failed-record-list';
import { SyncConflictBanner } from '@/components/account/sync-conflict-banner';
import { SyncStatusRow } from '@/components/account/sync-status-row';
import { AppText } from '@/components/ui/app-text';
import { CoverArt } from '@/components/ui/cover-art';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { radii, spacing } from '@/constants/theme';
import { useStores } from '@/stores/stores-context';
import { useSyncSummary } from '@/stores/use-sync-summary';

export function SignedInSection({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { account, services } = useStores();
  const summary = useSyncSummary();

  async function confirmSignOut(): Promise<void> {
    const count = summary.pendingCount;
    const reminder = count > 0 ? ` ${t('account.signOut.unsynced', { count })}` : '';
    const isConfirmed = await services.dialogs.confirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.message') + reminder,
      confirmLabel: t('account.signOut.action'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await account.getState().signOut();
  }

  return (
    <>
      <ListGroup>
        <View accessible style={styles.identity}>
          <CoverArt seed={email} style={styles.avatar} />
          <View style={styles.texts}>
            <AppText variant="heading" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {t('account.signedIn')}
            </AppText>
          </View>
        </View>
        <SyncStatusRow summary={summary} />
        <ListRow
          icon="logout"
          tone="textMuted"
          title={t('account.signOut.action')}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="account-remove-outline"
          isDestructive
          title={t('account.deletion.title')}
          hasChevron
          onPress={() => router.navigate('/account/delete')}
        />
      </ListGroup>
      <FailedRecordList failedRecords={summary.failedRecords} />
      <SyncConflictBanner />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  avatar: { width: 52, height: 52, borderRadius: radii.full },
  texts: { flex: 1 },
});
