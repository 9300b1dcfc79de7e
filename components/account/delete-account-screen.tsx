import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FormErrorBanner, PasswordField } from '@/components/account/form-fields';
import { useAccountForm } from '@/components/account/use-account-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/use-go-back';
import { useToast } from '@/components/ui/use-toast';
import { zDeleteAccountRequest } from '@/lib/api/generated/zod.gen';
import type { LocalDataChoice } from '@/stores/records/record-ownership';
import { useStores } from '@/stores/stores-context';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { account, sync } = useStores();
  const session = useStore(account, (state) => state.session);
  const showToast = useToast();
  // Kept in state, so that the text stays whole while the screen closes after the deletion.
  const [email] = useState(session?.email);
  const [localData, setLocalData] = useState<LocalDataChoice>('keep');
  const { control, errorMessage, isSubmitting, submitForm } = useAccountForm({
    schema: zDeleteAccountRequest,
    defaultValues: { password: '' },
    sendRequest: async ({ password }) => {
      // A track that is only partly downloaded would otherwise stay incomplete for good.
      if (localData === 'keep') await sync.getState().syncOrThrow();
      await account.getState().deleteAccount(password, localData);
      showToast(t('account.deletion.done'));
    },
  });

  const closeScreen = useEffectEvent(useGoBack());
  useEffect(() => {
    if (!session && !isSubmitting) closeScreen();
  }, [session, isSubmitting]);

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button
          tone="danger"
          label={t('account.deletion.submit')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Banner
        role="note"
        tone="danger"
        icon="alert-outline"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warning', { email })}
      />
      <PasswordField
        control={control}
        name="password"
        hint={t('account.deletion.passwordHint')}
        returnKeyType="done"
      />
      <FormErrorBanner message={errorMessage} />
      <ListGroup role="radiogroup" title={t('account.deletion.localData')}>
        <ListRow
          icon="cellphone-check"
          tone="success"
          title={t('account.deletion.keep')}
          subtitle={t('account.deletion.keepDetail')}
          isChecked={localData === 'keep'}
          onPress={() => setLocalData('keep')}
        />
        <ListRow
          icon="cellphone-remove"
          tone="danger"
          title={t('account.deletion.erase')}
          subtitle={t('account.deletion.eraseDetail')}
          isChecked={localData === 'erase'}
          onPress={() => setLocalData('erase')}
        />
      </ListGroup>
    </Screen>
  );
}
