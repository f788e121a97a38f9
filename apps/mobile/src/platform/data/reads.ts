import type { ApiKey, ApiRequest, ApiResponse } from '@spotter/domain/api/client';
import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query';
import { api } from '../server/api';
import { joinPages, noteLoad, type Page } from './answers';
import { queryClient } from './query-client';

export type PagedKey = { [Key in ApiKey]: ApiResponse<Key> extends Page<unknown> ? Key : never }[ApiKey];
export type ItemOf<Key extends ApiKey> = ApiResponse<Key> extends Page<infer Item> ? Item : never;

const call = api as <Key extends ApiKey>(
  key: Key,
  request: unknown,
  options?: { signal: AbortSignal },
) => Promise<ApiResponse<Key>>;

function load<Key extends ApiKey>(key: Key, request: unknown, context: Parameters<typeof noteLoad>[0]) {
  noteLoad(context);
  return call(key, request, { signal: context.signal });
}

export const answerQuery = <Key extends ApiKey>(key: Key, request: unknown) =>
  queryOptions({
    queryKey: [key, 'one', request ?? {}],
    queryFn: (context) => load(key, request, context),
  });

export const itemsOf = <Item>(pages: InfiniteData<Page<Item>>) => joinPages(pages).items;

export function pagesQuery<Key extends PagedKey>(key: Key, request: unknown) {
  const { query } = (request ?? {}) as { query?: object };
  return infiniteQueryOptions({
    queryKey: [key, 'pages', request ?? {}],
    queryFn: (context) =>
      load(
        key,
        { ...(request as object), query: { ...query, cursor: context.pageParam } },
        context,
      ) as Promise<Page<ItemOf<Key>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** The items that `useApiPages` will show: from the device if it has them, else asked for ahead of their screen. */
export const pagesAhead = <Key extends PagedKey>(key: Key, request: ApiRequest<Key>) =>
  queryClient.ensureInfiniteQueryData(pagesQuery(key, request)).then(itemsOf);

/** The same for `useApiQuery`. */
export const answerAhead = <Key extends ApiKey>(key: Key, request?: ApiRequest<Key>) =>
  queryClient.ensureQueryData(answerQuery(key, request));

/** The last answer, if the device has one. */
export const knownAnswer = <Key extends ApiKey>(key: Key, request?: ApiRequest<Key>) =>
  queryClient.getQueryData(answerQuery(key, request).queryKey);
