import {
  api,
  type ListPermitsApiArg,
  type PermitEventList,
  type PermitList,
} from './api';

export interface PageParam {
  cursor?: string;
}

/** `infiniteQueryOptions` for any list that returns `nextCursor`. The first page has no cursor. */
export const cursorPagination = {
  initialPageParam: {},
  getNextPageParam: ({
    nextCursor,
  }: {
    nextCursor: string | null;
  }): PageParam | undefined =>
    nextCursor ? { cursor: nextCursor } : undefined,
};

// The OpenAPI generator does not emit infinite queries.
const pagedApi = api.injectEndpoints({
  endpoints: build => ({
    listPermitPages: build.infiniteQuery<
      PermitList,
      ListPermitsApiArg,
      PageParam
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/permits',
        params: { ...queryArg, ...pageParam },
      }),
    }),
    listPermitEventPages: build.infiniteQuery<
      PermitEventList,
      string,
      PageParam
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: permitId, pageParam }) => ({
        url: `/permits/${permitId}/events`,
        params: { ...pageParam },
      }),
    }),
  }),
});

export const {
  useListPermitPagesInfiniteQuery,
  useListPermitEventPagesInfiniteQuery,
} = pagedApi;
