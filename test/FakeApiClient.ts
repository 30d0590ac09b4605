import type { Session } from '../src/services/api';
import type {
  ApiClient,
  ApiClientListener,
  ApiRequest,
  ApiResult,
} from '../src/services/ApiClient';
import { isConnectionError, type ApiError } from '../src/services/apiError';

type Handler = (request: ApiRequest) => ApiResult | Promise<ApiResult>;

/** Returns scripted responses by operation id. It holds no rules. */
export class FakeApiClient implements ApiClient {
  readonly requests: ApiRequest[] = [];
  serverUrl?: string;
  private session?: Session;
  private listener?: ApiClientListener;
  private readonly handlers = new Map<string, Handler>();

  setHandler(operationId: string, handler: Handler) {
    this.handlers.set(operationId, handler);
  }

  /** `response` is the data, or a function from the request to the data. */
  respondWith(operationId: string, response: unknown = null) {
    this.setHandler(operationId, async request => ({
      data: await (typeof response === 'function'
        ? response(request)
        : response),
    }));
  }

  failWith(operationId: string, error: ApiError) {
    this.setHandler(operationId, () => ({ error }));
  }

  /** Holds the operation's requests until the returned function answers them. */
  leavePending(operationId: string) {
    let respond!: (data: unknown) => void;
    this.respondWith(operationId, new Promise(resolve => (respond = resolve)));
    return respond;
  }

  getRequests(operationId: string) {
    return this.requests
      .filter(request => request.operationId === operationId)
      .map(({ url, params, body }) => ({ url, params, body }));
  }

  refuseSession(error: ApiError) {
    this.listener?.onSessionRefused(error);
  }

  async sendRequest(request: ApiRequest) {
    this.requests.push(request);
    const handler = this.handlers.get(request.operationId);
    if (!handler) {
      throw new Error(`no response is scripted for ${request.operationId}`);
    }
    const result = await handler(request);
    this.listener?.onReachability(
      !result.error || !isConnectionError(result.error),
    );
    return result;
  }

  configure(serverUrl: string | undefined, session?: Session) {
    this.serverUrl = serverUrl;
    this.session = session;
  }

  getSession() {
    return this.session;
  }

  async refreshSession() {
    return { data: this.session };
  }

  setListener(listener: ApiClientListener) {
    this.listener = listener;
  }
}
