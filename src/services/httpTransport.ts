import axios, {
  AxiosError,
  isAxiosError,
  isCancel,
  type AxiosRequestConfig,
} from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { z } from 'zod';
import type { ApiRequest, ApiResult } from './ApiClient';
import { isConnectionError, type ApiError } from './apiError';
import { parseBlobErrorBody, readImageBody } from './imageResponses';
import { runWithSignals } from './runWithSignals';

const TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_FACTOR_MS = 250;

const errorBodySchema = z.looseObject({ code: z.string(), reason: z.string() });

interface HttpOptions {
  baseURL: string;
  headers: Record<string, string | undefined>;
  signal?: AbortSignal;
}

type HttpTransport = (
  request: ApiRequest,
  options: HttpOptions,
) => Promise<ApiResult>;

function convertHttpError(error: unknown): ApiError {
  if (isCancel(error)) {
    return { code: 'cancelled' };
  }
  if (!isAxiosError(error)) {
    return { code: 'unknown' };
  }
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ETIMEDOUT;
    return { code: isTimeout ? 'timeout' : 'unreachable' };
  }
  const body = errorBodySchema.safeParse(error.response.data);
  return body.success
    ? ({ ...body.data, status: error.response.status } as ApiError)
    : { code: 'unexpected_response' };
}

/**
 * Only reads are retried here. The action queue retries its own idempotent
 * writes, and no other write, Start included, is ever repeated.
 */
function isRetryable(error: AxiosError): boolean {
  const isTransient = !error.response || error.response.status >= 500;
  return error.config?.method === 'get' && isTransient && !isCancel(error);
}

/** Arrays are comma-separated, as `explode: false` in the contract requires. */
function serializeParams(params: Record<string, unknown>): string {
  return Object.entries(params)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
}

function buildConfig(request: ApiRequest): AxiosRequestConfig {
  const { onUploadProgress } = request;
  return {
    url: request.url,
    method: request.method,
    params: request.params,
    data: request.body,
    timeout: request.timeoutMs,
    responseType: request.isImage ? 'blob' : undefined,
    onUploadProgress:
      onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
  };
}

/** Creates a function that sends one request, with the timeout and backoff. */
export function createHttpTransport(
  onReachability: (isReachable: boolean) => void,
): HttpTransport {
  const http = axios.create({
    timeout: TIMEOUT_MS,
    paramsSerializer: serializeParams,
    // A captive portal answers 200 with HTML, which must not count as success.
    responseType: 'json',
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  });
  http.interceptors.response.use(response => {
    // XMLHttpRequest yields null instead of an error for a body that is not JSON.
    if (response.status !== 204 && !response.data) {
      throw new AxiosError(
        'response body is not JSON',
        AxiosError.ERR_BAD_RESPONSE,
        response.config,
        response.request,
        response,
      );
    }
    return response;
  }, parseBlobErrorBody);

  function reportError(httpError: unknown): ApiError {
    const error = convertHttpError(httpError);
    // An image that is slow or replaced by a proxy does not show that the API is down.
    const isImageFault =
      isAxiosError(httpError) &&
      httpError.config?.responseType === 'blob' &&
      error.code !== 'unreachable';
    if (error.code !== 'cancelled' && !isImageFault) {
      onReachability(!isConnectionError(error));
    }
    return error;
  }

  axiosRetry(http, {
    retries: RETRY_COUNT,
    retryCondition: isRetryable,
    retryDelay: (attempt, error) =>
      exponentialDelay(attempt, error, RETRY_DELAY_FACTOR_MS),
    shouldResetTimeout: true,
    onRetry: (_attempt, error) => void reportError(error),
  });

  return async (request, options) => {
    try {
      const response = await runWithSignals(
        [options.signal, request.signal],
        signal => http.request({ ...options, ...buildConfig(request), signal }),
      );
      const data = request.isImage
        ? await readImageBody(response)
        : response.data;
      onReachability(true);
      return { data: data || null };
    } catch (error) {
      return { error: reportError(error) };
    }
  };
}
