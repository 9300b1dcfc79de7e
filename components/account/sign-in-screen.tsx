import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AccountPage } from '@/components/account/account-page';
import { CredentialsForm, type SignInMode } from '@/components/account/credentials-form';
import { signInGate } from '@/components/account/use-sign-in-gate';
import { useGoBack } from '@/components/ui/use-go-back';
import { useToast } from '@/components/ui/use-toast';
import { useStores } from '@/stores/stores-context';

interface SignInScreenProps {
  initialMode: SignInMode;
  isForMapDownload?: boolean;
}

export function SignInScreen({ initialMode, isForMapDownload }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useStores();
  const session = useStore(account, (state) => state.session);
  const lastEmail = useStore(account, (state) => state.lastAccount?.email);
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const showToast = useToast();
  const [mode, setMode] = useState(initialMode);
  const [defaultValues, setDefaultValues] = useState({ email: lastEmail ?? '', password: '' });

  const finishSignIn = useEffectEvent((email: string) => {
    showToast(t('account.signedInAs', { email }));
    goBack();
  });
  // A password reset signs in on the screen above, so this one closes when it regains focus.
  useEffect(() => {
    if (session && isFocused) finishSignIn(session.email);
  }, [session, isFocused]);
  useEffect(() => signInGate.notifyClosed, []);

  function getMessage(): string {
    if (isForMapDownload) return t('account.access.mapsMessage');
    if (lastEmail && mode === 'createAccount') return t('account.access.separateAccountMessage');
    return t(`account.access.${mode}Message`);
  }

  return (
    <AccountPage title={t(`account.access.${mode}Title`)} message={getMessage()} landscape="lakes">
      <CredentialsForm
        key={mode}
        mode={mode}
        defaultValues={defaultValues}
        onChangeMode={(nextMode, values) => {
          setDefaultValues(values);
          setMode(nextMode);
        }}
      />
    </AccountPage>
  );
}
