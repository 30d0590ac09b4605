import {
  api,
  type AuditEntryList,
  type ListAuditEntriesApiArg,
  type ListPermitsApiArg,
  type ListUsersApiArg,
  type PermitEventList,
  type PermitList,
  type UserList,
} from './api';

interface PageParam {
  cursor?: string;
}

/** `infiniteQueryOptions` for any list that returns `nextCursor`. The first page has no cursor. */
const cursorPagination = {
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
    listUserPages: build.infiniteQuery<UserList, ListUsersApiArg, PageParam>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/users',
        params: { ...queryArg, ...pageParam },
      }),
      providesTags: ['User'],
    }),
    listAuditEntryPages: build.infiniteQuery<
      AuditEntryList,
      ListAuditEntriesApiArg,
      PageParam
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/audit-log',
        params: { ...queryArg, ...pageParam },
      }),
    }),
  }),
});

export const {
  useListPermitPagesInfiniteQuery,
  useListPermitEventPagesInfiniteQuery,
  useListUserPagesInfiniteQuery,
  useListAuditEntryPagesInfiniteQuery,
} = pagedApi;
