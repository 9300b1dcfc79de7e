import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

import { describeIssue, describeRequestError } from '@/components/account/describe-errors';
import { useServices } from '@/stores/stores-context';

interface AccountFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest(values: Values): Promise<void>;
}

interface AccountForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'getValues' | 'setFocus'
> {
  isSubmitting: boolean;
  /** A failure that concerns no single field. */
  errorMessage: string | null;
  submitForm(): void;
}

/** Validates a form, sends it, and shows a refusal beside the field that caused it. */
export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
}: AccountFormOptions<Values>): AccountForm<Values> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<Values>({
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, t) }),
    defaultValues,
  });
  const { isSubmitting } = formState;

  async function submitValues(values: Values): Promise<void> {
    try {
      await sendRequest(values);
      haptics.play('success');
    } catch (error) {
      haptics.play('warning');
      const { fieldName, message } = describeRequestError(error, t);
      if (fieldName && fieldName in values) {
        setError(fieldName as Path<Values>, { message }, { shouldFocus: true });
      } else {
        setErrorMessage(message);
      }
    }
  }

  function submitForm(): void {
    if (isSubmitting) return;
    setErrorMessage(null);
    void handleSubmit(submitValues)();
  }

  return { control, getValues, setFocus, isSubmitting, errorMessage, submitForm };
}
