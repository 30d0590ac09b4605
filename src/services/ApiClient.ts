import type { Session } from './api';
import type { ApiError } from './apiError';

export interface ApiRequest {
  /** The operation's name in server/api/openapi.yaml. */
  operationId: string;
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  /** The response is an image, and the result's data is its content in base64. */
  isImage?: boolean;
  /** Replaces the default timeout. */
  timeoutMs?: number;
  signal?: AbortSignal;
  onUploadProgress?(fraction: number): void;
}

export type ApiResult<Data = unknown> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

export interface ApiClientListener {
  /** Called after every attempt, with whether the Hasp server answered it. */
  onReachability(isReachable: boolean): void;
  /** Called when the server refuses to refresh the session. */
  onSessionRefused(error: ApiError): void;
}

export interface ApiClient {
  /** Never rejects. */
  sendRequest(request: ApiRequest): Promise<ApiResult>;
  /**
   * Sets the server and the signed-in session, if any. Requests in flight are
   * cancelled, so none is retried with another user's token.
   */
  configure(serverUrl: string | undefined, session?: Session): void;
  getSession(): Session | undefined;
  /** Rotates the tokens. Concurrent callers share one request. Never rejects. */
  refreshSession(): Promise<ApiResult>;
  setListener(listener: ApiClientListener): void;
}
