import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmailField, FormErrorBanner, PasswordField } from '@/components/account/form-fields';
import { createAccountSchema, signInSchema } from '@/components/account/form-schemas';
import { useAccountForm } from '@/components/account/use-account-form';
import { useOpenTerms } from '@/components/legal/use-open-terms';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import type { LoginRequest } from '@/lib/api/generated/types.gen';
import { useStores } from '@/stores/stores-context';

export type SignInMode = 'signIn' | 'createAccount';

interface CredentialsFormProps {
  mode: SignInMode;
  defaultValues: LoginRequest;
  onChangeMode: (mode: SignInMode, values: LoginRequest) => void;
}

/** Warns that signing in to a different account hides the data on screen. */
function OtherAccountNote({ control }: { control: Control<LoginRequest> }): ReactElement | null {
  const { t } = useTranslation();
  const lastEmail = useStore(useStores().account, (state) => state.lastAccount?.email);
  const email = useWatch({ control, name: 'email' });
  if (!lastEmail || email.trim().toLowerCase() === lastEmail) return null;
  return <Banner message={t('account.access.otherAccountNote', { email: lastEmail })} />;
}

function LegalNotice(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const openTerms = useOpenTerms();
  return (
    <View>
      <AppText variant="secondary" color="textMuted" align="center">
        {t('account.access.agreement')}
      </AppText>
      <View style={styles.links}>
        <Button
          variant="plain"
          size="small"
          tone="textMuted"
          label={t('legal.terms.title')}
          onPress={openTerms}
        />
        <Button
          variant="plain"
          size="small"
          tone="textMuted"
          label={t('legal.privacy.title')}
          onPress={() => router.push('/privacy')}
        />
      </View>
    </View>
  );
}

export function CredentialsForm({
  mode,
  defaultValues,
  onChangeMode,
}: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { account } = useStores();
  const isNewAccount = mode === 'createAccount';
  const otherMode = isNewAccount ? 'signIn' : 'createAccount';
  const { control, errorMessage, getValues, isSubmitting, setFocus, submitForm } = useAccountForm({
    schema: isNewAccount ? createAccountSchema : signInSchema,
    defaultValues,
    sendRequest: (values) => account.getState()[mode](values),
  });

  function openPasswordReset(): void {
    router.navigate({ pathname: '/account/reset-password', params: { email: getValues('email') } });
  }

  return (
    <>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        isNew={isNewAccount}
        onSubmitEditing={submitForm}
      />
      {!isNewAccount && (
        <Button
          variant="plain"
          size="small"
          label={t('account.access.forgotPassword')}
          style={styles.forgotPassword}
          onPress={openPasswordReset}
        />
      )}
      <OtherAccountNote control={control} />
      <FormErrorBanner message={errorMessage} />
      <View style={styles.actions}>
        <Button label={t(`account.${mode}`)} isBusy={isSubmitting} onPress={submitForm} />
        <View style={styles.links}>
          <AppText variant="secondary" color="textMuted">
            {t(isNewAccount ? 'account.access.hasAccount' : 'account.access.noAccount')}
          </AppText>
          <Button
            variant="plain"
            size="small"
            label={t(`account.${otherMode}`)}
            isDisabled={isSubmitting}
            onPress={() => onChangeMode(otherMode, getValues())}
          />
        </View>
        {isNewAccount && <LegalNotice />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginTop: -spacing.lg, marginBottom: -spacing.sm },
  actions: { gap: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
