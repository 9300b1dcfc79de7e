import { useState, type ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '@/components/account/form-schemas';
import { Banner } from '@/components/ui/banner';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import type { TextFieldProps } from '@/components/ui/text-field';

interface FieldProps<Values extends FieldValues> extends Partial<
  Pick<TextFieldProps, 'label' | 'hint' | 'returnKeyType' | 'onSubmitEditing'>
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.field.email')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field whose content type is `username`.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: FieldProps<Values> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('account.field.password')}
      hint={isNew ? t('account.field.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'account.field.hidePassword' : 'account.field.showPassword')}
          tone="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function FormErrorBanner({ message }: { message: string | null }): ReactElement | null {
  return message ? <Banner tone="danger" icon="alert-circle-outline" message={message} /> : null;
}
