export type GpxErrorCode =
  | 'tooLarge'
  | 'invalidEncoding'
  | 'notGpx'
  | 'truncated'
  | 'malformed'
  | 'invalidCoordinate'
  | 'noLine'
  | 'tooShort'
  | 'tooLong'
  | 'tooManyItems';

/** A file that cannot become a route. `code` selects the message that the hiker sees. */
export class GpxError extends Error {
  readonly code: GpxErrorCode;

  constructor(code: GpxErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'GpxError';
    this.code = code;
  }
}
