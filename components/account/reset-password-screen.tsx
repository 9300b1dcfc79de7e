import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountPage } from '@/components/account/account-page';
import { EmailField, FormErrorBanner, PasswordField } from '@/components/account/form-fields';
import { newPasswordSchema, resetCodeSchema } from '@/components/account/form-schemas';
import { useAccountForm } from '@/components/account/use-account-form';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useGoBack } from '@/components/ui/use-go-back';
import { spacing } from '@/constants/theme';
import { useStores } from '@/stores/stores-context';

interface RequestCodeStepProps {
  email: string;
  onCodeSent: (email: string) => void;
}

function RequestCodeStep({ email, onCodeSent }: RequestCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useStores();
  const { control, errorMessage, isSubmitting, submitForm } = useAccountForm({
    schema: resetCodeSchema,
    defaultValues: { email },
    sendRequest: async (values) => {
      await account.getState().api.requestResetCode(values);
      onCodeSent(values.email);
    },
  });

  return (
    <AccountPage
      title={t('account.reset.title')}
      message={t('account.reset.message')}
      landscape="forest"
    >
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <FormErrorBanner message={errorMessage} />
      <Button label={t('account.reset.sendCode')} isBusy={isSubmitting} onPress={submitForm} />
    </AccountPage>
  );
}

interface NewPasswordStepProps {
  email: string;
  onRequestNewCode: () => void;
  onComplete: () => void;
}

function NewPasswordStep({
  email,
  onRequestNewCode,
  onComplete,
}: NewPasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useStores();
  const { control, errorMessage, isSubmitting, submitForm } = useAccountForm({
    schema: newPasswordSchema,
    defaultValues: { code: '', password: '' },
    sendRequest: async (values) => {
      await account.getState().resetPassword({ ...values, email });
      onComplete();
    },
  });

  return (
    <AccountPage
      title={t('account.reset.codeTitle')}
      message={t('account.reset.codeMessage', { email })}
      landscape="forest"
    >
      <FormTextField
        control={control}
        name="code"
        label={t('account.field.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.field.newPassword')}
        isNew
        onSubmitEditing={submitForm}
      />
      <FormErrorBanner message={errorMessage} />
      <View style={styles.actions}>
        <Button label={t('account.reset.submit')} isBusy={isSubmitting} onPress={submitForm} />
        <AppText variant="secondary" color="textMuted" align="center">
          {t('account.reset.otherDevices')}
        </AppText>
        <Button
          variant="plain"
          size="small"
          label={t('account.reset.sendAgain')}
          onPress={onRequestNewCode}
        />
      </View>
    </AccountPage>
  );
}

export function ResetPasswordScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const [email, setEmail] = useState(initialEmail);
  const [step, setStep] = useState<'requestCode' | 'newPassword' | 'complete'>('requestCode');

  // An effect, so that a response that arrives after the hiker left closes no other screen.
  const closeScreen = useEffectEvent(useGoBack());
  useEffect(() => {
    if (step === 'complete') closeScreen();
  }, [step]);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setStep('newPassword');
  }

  if (step === 'requestCode') return <RequestCodeStep email={email} onCodeSent={handleCodeSent} />;
  return (
    <NewPasswordStep
      email={email}
      onRequestNewCode={() => setStep('requestCode')}
      onComplete={() => setStep('complete')}
    />
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
