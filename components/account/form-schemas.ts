import { z } from 'zod';

import {
  zLoginRequest,
  zRegisterRequest,
  zResetCodeRequest,
  zResetPasswordRequest,
} from '@/lib/api/generated/zod.gen';

// The API's own rules, applied after removing the spaces that keyboards and pasting add.
const email = z.string().trim().pipe(zLoginRequest.shape.email);
const code = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .pipe(zResetPasswordRequest.shape.code);

export const signInSchema = zLoginRequest.extend({ email });
export const createAccountSchema = zRegisterRequest.extend({ email });
export const resetCodeSchema = zResetCodeRequest.extend({ email });
export const newPasswordSchema = zResetPasswordRequest.omit({ email: true }).extend({ code });

export const MIN_PASSWORD_LENGTH = zRegisterRequest.shape.password.minLength;
