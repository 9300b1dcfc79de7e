import type { TFunction } from 'i18next';
import type { core } from 'zod';

import { ApiError, UnreachableError } from '@/lib/api/api-errors';

const FIELD_NAMES = ['email', 'code', 'password'] as const;

export interface FormError {
  /** Null if the error concerns the whole form. */
  fieldName: (typeof FIELD_NAMES)[number] | null;
  message: string;
}

export function describeIssue(issue: core.$ZodRawIssue, t: TFunction): string {
  const fieldName = issue.path?.[0];
  if (fieldName === 'email') return t('account.error.emailInvalid');
  if (fieldName === 'code') return t('account.error.codeInvalid');
  if (issue.code === 'too_big')
    return t('account.error.passwordTooLong', { length: issue.maximum });
  if (issue.code === 'too_small' && issue.minimum > 1) {
    return t('account.error.passwordTooShort', { length: issue.minimum });
  }
  return t('account.error.passwordMissing');
}

function describeApiError({ code, fieldErrors }: ApiError, t: TFunction): FormError {
  switch (code) {
    case 'emailTaken':
      return { fieldName: 'email', message: t('account.error.emailTaken') };
    case 'invalidResetCode':
      return { fieldName: 'code', message: t('account.error.invalidResetCode') };
    case 'invalidCredentials':
    case 'wrongPassword':
      return { fieldName: 'password', message: t(`account.error.${code}`) };
    case 'rateLimited':
      return { fieldName: null, message: t('account.error.rateLimited') };
    default: {
      const fieldName = FIELD_NAMES.find((name) => name in fieldErrors);
      if (fieldName) return { fieldName, message: t(`account.error.${fieldName}Invalid`) };
      return { fieldName: null, message: t('account.error.unknown') };
    }
  }
}

export function describeRequestError(error: unknown, t: TFunction): FormError {
  if (error instanceof ApiError) return describeApiError(error, t);
  const cause = error instanceof UnreachableError ? 'unreachable' : 'unknown';
  return { fieldName: null, message: t(`account.error.${cause}`) };
}
