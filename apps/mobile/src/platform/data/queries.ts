import type { ApiKey, ApiRequest, ApiResponse } from '@spotter/domain/api/client';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useState } from 'react';
import { toast } from '../device/toast';
import { useElapsed } from '../hooks/use-elapsed';
import { api } from '../server/api';
import { queryClient } from './query-client';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PagedKey = { [Key in ApiKey]: ApiResponse<Key> extends Page<unknown> ? Key : never }[ApiKey];
type ItemOf<Key extends ApiKey> = ApiResponse<Key> extends Page<infer Item> ? Item : never;
type Variables<Key extends ApiKey> =
  object extends ApiRequest<Key> ? ApiRequest<Key> | void : ApiRequest<Key>;

interface QueryOptions {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
  /** Shows the last answer while the next loads, as a search or a filter should. */
  keepPrevious?: boolean;
  /** False keeps the answer off the device's storage. */
  persist?: boolean;
}

type QueryArguments<Key extends ApiKey> =
  object extends ApiRequest<Key>
    ? [request?: ApiRequest<Key>, options?: QueryOptions]
    : [request: ApiRequest<Key>, options?: QueryOptions];

const call = api as <Key extends ApiKey>(key: Key, request: unknown) => Promise<ApiResponse<Key>>;

const libraryOptions = ({ keepPrevious, persist, ...options }: QueryOptions = {}) => ({
  ...options,
  meta: { persist },
  placeholderData: (keepPrevious ? keepPreviousData : undefined) as undefined,
});

export function useApiQuery<Key extends ApiKey>(key: Key, ...[request, options]: QueryArguments<Key>) {
  return useQuery({
    queryKey: [key, 'one', request ?? {}],
    queryFn: () => call(key, request),
    ...libraryOptions(options),
  });
}

const FORM_PATIENCE_MS = 1500;

/**
 * What a form starts from. An old answer would undo, on saving, what was changed since, so it counts only when the
 * server does not answer soon. Once there is data it stays, and the form with it.
 */
export function useApiQueryToEdit<Key extends ApiKey>(
  key: Key,
  request: ApiRequest<Key>,
  options?: QueryOptions & { offline?: ApiResponse<Key> },
) {
  const { offline, ...rest } = options ?? {};
  const query = useApiQuery(key, ...([request, { ...rest, staleTime: 0 }] as QueryArguments<Key>));
  const [data, setData] = useState<ApiResponse<Key>>();
  const isCutOff = useElapsed(FORM_PATIENCE_MS) || query.isPaused;
  const known = query.data ?? (isCutOff ? offline : undefined);
  if (!data && known && (query.isFetchedAfterMount || isCutOff)) setData(known);
  return { ...query, data };
}

const itemsOf = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap((page) => page.items);

function pagesQuery<Key extends PagedKey>(key: Key, request: unknown) {
  const { query } = (request ?? {}) as { query?: object };
  return infiniteQueryOptions({
    queryKey: [key, 'pages', request ?? {}],
    queryFn: ({ pageParam }) =>
      call(key, { ...(request as object), query: { ...query, cursor: pageParam } }) as Promise<
        Page<ItemOf<Key>>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** For endpoints that answer with `pageOf(item)`. `data` holds the items of all loaded pages. */
export function useApiPages<Key extends PagedKey>(key: Key, ...[request, options]: QueryArguments<Key>) {
  return useInfiniteQuery({
    ...pagesQuery(key, request),
    select: itemsOf<ItemOf<Key>>,
    ...libraryOptions(options),
  });
}

/** The items that `useApiPages` will show: from the device if it has them, else asked for ahead of their screen. */
export const pagesAhead = <Key extends PagedKey>(key: Key, request: ApiRequest<Key>) =>
  queryClient.ensureInfiniteQueryData(pagesQuery(key, request)).then(itemsOf);

interface MutationOptions<Key extends ApiKey> {
  /** The endpoints whose answers this write changes. */
  invalidates?: ApiKey[];
  onSuccess?: (response: ApiResponse<Key>, request: Variables<Key>) => unknown;
  /** A toast, unless given. False leaves the error to a form, which shows it in place. */
  onError?: ((error: Error) => unknown) | false;
}

export function useApiMutation<Key extends ApiKey>(key: Key, options: MutationOptions<Key> = {}) {
  const { invalidates = [], onSuccess, onError = toast.error } = options;
  return useMutation({
    mutationFn: (request: Variables<Key>) => call(key, request),
    onSuccess(response, request) {
      onSuccess?.(response, request);
      void invalidate(...invalidates);
    },
    onError: (error) => onError && onError(error),
  });
}

/** The last answer of an endpoint without parameters, outside a component. */
export const cachedAnswer = <Key extends ApiKey>(key: Key) =>
  queryClient.getQueryData<ApiResponse<Key>>([key, 'one', {}]);

async function readAgain(key: ApiKey) {
  // The library restarts a refresh but lets a first load run on, whose answer may be from before the change.
  const loading = queryClient.getQueryCache().findAll({
    queryKey: [key],
    fetchStatus: 'fetching',
    predicate: ({ state }) => state.data === undefined,
  });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: [key] }),
    ...loading.map(async ({ promise, queryKey }) => {
      await promise?.catch(() => {});
      await queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    }),
  ]);
}

export const invalidate = (...keys: ApiKey[]) => Promise.all(keys.map(readAgain));

/** Changes every cached `useApiQuery` answer of an endpoint. */
export function updateAnswers<Key extends ApiKey>(
  key: Key,
  change: (old: ApiResponse<Key>) => ApiResponse<Key>,
) {
  queryClient.setQueriesData<ApiResponse<Key>>({ queryKey: [key, 'one'] }, (old) => old && change(old));
}

/** Changes the items of every cached `useApiPages` page of an endpoint. */
export function updateItems<Key extends PagedKey>(key: Key, change: (items: ItemOf<Key>[]) => ItemOf<Key>[]) {
  queryClient.setQueriesData<InfiniteData<Page<ItemOf<Key>>>>(
    { queryKey: [key, 'pages'] },
    (old) => old && { ...old, pages: old.pages.map((page) => ({ ...page, items: change(page.items) })) },
  );
}

/** The items of every list of an endpoint that the device has, whatever its filters. */
export const cachedItems = <Key extends PagedKey>(key: Key) =>
  queryClient
    .getQueriesData<InfiniteData<Page<ItemOf<Key>>>>({ queryKey: [key, 'pages'] })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
