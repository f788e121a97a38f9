import type { ApiKey, ApiRequest, ApiResponse } from '@spotter/domain/api/client';
import { withPatches, type Identified, type Patch, type Records } from '@spotter/domain/api/records';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useElapsed } from '../hooks/use-elapsed';
import { joinPages, type Page } from './answers';
import { cachedRecords, usePendingPatches } from './changes';
import { answerQuery, itemsOf, pagesQuery, type ItemOf, type PagedKey } from './reads';

export { invalidate, learn } from './answers';
export { saveRecord, useApiMutation, write } from './writes';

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

const libraryOptions = ({ keepPrevious, persist, ...options }: QueryOptions = {}) => ({
  ...options,
  meta: { persist },
  placeholderData: (keepPrevious ? keepPreviousData : undefined) as undefined,
});

/** Where nothing was loaded, what the member has made on this device is still there to show. */
function orUnsent<Result extends { data: unknown }>(query: Result, unsent: unknown): Result {
  return unsent === undefined || query.data !== undefined ? query : { ...query, data: unsent, error: null };
}

/** The last answer, with the outbox's changes laid over it. */
export function useApiQuery<Key extends ApiKey>(key: Key, ...[request, options]: QueryArguments<Key>) {
  const patches = usePendingPatches(key);
  const overlay = <Answer>(answer: Answer) => withPatches(patches, key, request ?? {}, answer);
  const query = useQuery({
    ...answerQuery(key, request),
    select: patches.length > 0 ? overlay<ApiResponse<Key>> : undefined,
    ...libraryOptions(options),
  });
  return orUnsent(query, overlay(undefined));
}

export const PATIENCE_MS = 1500;

/** Whether a screen should stop waiting for the server, and go on with what the device has. */
export const useCutOff = (query: { isPaused: boolean }) => useElapsed(PATIENCE_MS) || query.isPaused;

/**
 * What a form starts from: a fresh answer, or else what the device has, if the server does not answer soon.
 * Once there is data it stays, and the form with it.
 */
export function useApiQueryToEdit<Key extends ApiKey>(
  key: Key,
  request: ApiRequest<Key>,
  options?: QueryOptions & { offline?: ApiResponse<Key> },
) {
  const { offline, ...rest } = options ?? {};
  const query = useApiQuery(key, ...([request, { ...rest, staleTime: 0 }] as QueryArguments<Key>));
  const [data, setData] = useState<ApiResponse<Key>>();
  const isCutOff = useCutOff(query);
  const known = query.data ?? (isCutOff ? offline : undefined);
  if (!data && known && (query.isFetchedAfterMount || isCutOff)) setData(known);
  return { ...query, data };
}

/** For endpoints that answer with `pageOf(item)`. `data` holds the items of all loaded pages. */
export function useApiPages<Key extends PagedKey>(key: Key, ...[request, options]: QueryArguments<Key>) {
  const patches = usePendingPatches(key);
  const overlay = <Answer>(answer: Answer) => withPatches(patches, key, request ?? {}, answer);
  const query = useInfiniteQuery({
    ...pagesQuery(key, request),
    select: patches.length > 0 ? (pages) => overlay(joinPages(pages)).items : itemsOf<ItemOf<Key>>,
    ...libraryOptions(options),
  });
  return orUnsent(query, overlay<Page<ItemOf<Key>> | undefined>(undefined)?.items);
}

const knownUnder = <Item extends Identified>(patches: Patch[], records: Records<Item>, id: string) =>
  withPatches(patches, records.name, {}, cachedRecords(records)).find((item) => item.id === id);

/** What other answers say of a record, so that its page shows at once, also offline. */
export const useKnown = <Item extends Identified>(records: Records<Item>, id: string) =>
  knownUnder(usePendingPatches(records.name), records, id);
