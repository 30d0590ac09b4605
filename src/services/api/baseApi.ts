import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiClient, ApiRequest } from '../ApiClient';
import type { ApiError } from '../apiError';

type EndpointRequest = Omit<ApiRequest, 'operationId'>;

const baseQuery: BaseQueryFn<EndpointRequest, unknown, ApiError> = (
  request,
  { endpoint, extra },
) => {
  const { apiClient } = extra as { apiClient: ApiClient };
  return apiClient.sendRequest({ ...request, operationId: endpoint });
};

/** `npm run generate` injects the endpoints of server/api/openapi.yaml. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
});
