import { z } from 'zod';

import type { ErrorCode, ErrorResponse } from '@/lib/api/generated/types.gen';

export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(status: number, code: ErrorCode, fieldErrors: ErrorResponse['fieldErrors'] = {}) {
    super(code);
    this.status = status;
    this.body = { code, message: code, fieldErrors };
  }
}

export function parseBody<T>(schema: z.ZodType<T>, body: unknown): T {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  const { fieldErrors } = z.flattenError(error);
  throw new HttpError(422, 'validationFailed', fieldErrors as ErrorResponse['fieldErrors']);
}
