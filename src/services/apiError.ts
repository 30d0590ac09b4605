import type { Error as ErrorBody, ErrorCode } from './api';

/** Failures for which the server supplied no error body. */
export const clientErrorCodes = [
  'unreachable',
  'timeout',
  'unexpected_response',
  'cancelled',
  'storage_failed',
  'unknown',
] as const;

export interface ApiError extends Partial<Omit<ErrorBody, 'code'>> {
  code: ErrorCode | (typeof clientErrorCodes)[number];
  /** The HTTP status. Set only if the error came from the Hasp server. */
  status?: number;
}

export function toApiError(error: unknown): ApiError {
  const hasCode =
    typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? (error as ApiError) : { code: 'unknown' };
}

export function isAuthenticationError({ status, code }: ApiError): boolean {
  return status === 401 || code === 'disabled';
}

export function isConnectionError({ code }: ApiError): boolean {
  return (
    code === 'unreachable' ||
    code === 'timeout' ||
    code === 'unexpected_response'
  );
}

/**
 * Whether the server evaluated the request and refused it. After any other
 * error the request may have taken effect, or may succeed later.
 */
export function isRefusal(error: ApiError): boolean {
  return (
    error.status !== undefined &&
    error.status < 500 &&
    error.status !== 429 &&
    !isAuthenticationError(error)
  );
}
