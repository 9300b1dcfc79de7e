import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError, RateLimitError, UnreachableError } from '@/lib/api/api-errors';
import { zErrorResponse } from '@/lib/api/generated/zod.gen';

const REQUEST_TIMEOUT_MS = 15_000;
const DEFAULT_RETRY_AFTER_SEC = 60;

export interface HttpClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  /** Rejects if there is no session, which stops the request before it is sent. */
  getToken(): Promise<string>;
  /** Selects the language of the mail that a request causes. */
  getLanguage(): string;
  /** Both callbacks concern authenticated requests only. */
  onReachabilityChange?(isReachable: boolean): void;
  onTokenRefused?(token: string): void;
}

export interface HttpRequest<T> extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'responseType'
> {
  url: string;
  isPublic?: boolean;
  signal?: AbortSignal;
  /** Throws unless the successful response is one that the backend would send. */
  parseResponse(response: AxiosResponse): T;
}

export type SendRequest = <T>(request: HttpRequest<T>) => Promise<T>;

function parseErrorResponse({ status, headers, data, config }: AxiosResponse): ApiError {
  const isBinary = config.responseType === 'arraybuffer';
  const body: unknown = isBinary ? JSON.parse(new TextDecoder().decode(data)) : data;
  const response = zErrorResponse.parse(body);
  if (response.code !== 'rateLimited') return new ApiError(status, response);
  const retryAfterSec = Number(headers['retry-after']) || DEFAULT_RETRY_AFTER_SEC;
  return new RateLimitError(response, retryAfterSec * 1000);
}

export function createHttpClient(options: HttpClientOptions): SendRequest {
  const instance = axios.create({
    baseURL: options.baseUrl,
    adapter: options.adapter,
    validateStatus: () => true,
  });

  /** Axios's own timeout measures inactivity on iOS, so it would not end a trickling response. */
  async function sendWithTimeout(
    config: AxiosRequestConfig,
    signal: AbortSignal | undefined,
  ): Promise<AxiosResponse> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      return await instance.request({ ...config, signal: controller.signal });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return async function sendRequest({ isPublic, signal, parseResponse, ...config }) {
    const token = isPublic ? null : await options.getToken();
    const headers = {
      'Accept-Language': options.getLanguage(),
      ...(token && { Authorization: `Bearer ${token}` }),
    };

    try {
      const response = await sendWithTimeout({ ...config, headers }, signal);
      if (response.status >= 400) throw parseErrorResponse(response);
      const result = parseResponse(response);
      if (token) options.onReachabilityChange?.(true);
      return result;
    } catch (error) {
      if (signal?.aborted) throw error;
      if (token) options.onReachabilityChange?.(error instanceof ApiError);
      if (!(error instanceof ApiError)) throw new UnreachableError(config.url, error);
      if (token && error.code === 'unauthorized') options.onTokenRefused?.(token);
      throw error;
    }
  };
}
