import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { spacing } from '@/constants/theme';
import { useStores } from '@/stores/stores-context';
import { useConflicts, useSyncSummary } from '@/stores/use-sync-summary';

interface SignedOutSectionProps {
  email: string;
  isExpired: boolean;
}

export function SignedOutSection({ email, isExpired }: SignedOutSectionProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { account, services } = useStores();
  const { pendingCount, failedRecords } = useSyncSummary();
  const conflicts = useConflicts();

  async function confirmErase(): Promise<void> {
    const count = pendingCount + failedRecords.length + conflicts.length;
    const warning = count > 0 ? `${t('account.signedOut.eraseUnsynced', { count })} ` : '';
    const isConfirmed = await services.dialogs.confirm({
      title: t('account.signedOut.eraseTitle'),
      message: warning + t('account.signedOut.eraseMessage'),
      confirmLabel: t('account.signedOut.eraseConfirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await account.getState().eraseLastAccount();
  }

  return (
    <ListGroup>
      <View style={styles.summary}>
        <ListRow
          icon={isExpired ? 'account-alert-outline' : 'account-outline'}
          tone={isExpired ? 'warning' : 'textMuted'}
          title={t(isExpired ? 'account.signedOut.expiredTitle' : 'account.signedOut.title')}
          subtitle={email}
        />
        <View style={styles.body}>
          <AppText color="textMuted">{t('account.signedOut.message')}</AppText>
          <Button
            size="small"
            label={t('account.signIn')}
            onPress={() => router.navigate('/account/sign-in')}
          />
        </View>
      </View>
      <ListRow
        icon="cellphone-remove"
        title={t('account.signedOut.erase')}
        isDestructive
        onPress={confirmErase}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 6, paddingBottom: spacing.lg },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
