import { DAY_MS } from '@spotter/domain/time/units';
import {
  dehydrate,
  focusManager,
  hydrate,
  QueryCache,
  QueryClient,
  type DehydratedState,
  type InfiniteData,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { errorCode, isGone } from '../language/error-text';
import { build } from '../updates/build';
import { cacheStorage } from './cache-storage';

const KEPT_FOR = 7 * DAY_MS;
const KEPT_QUERIES = 150;
const KEPT_PAGES = 2;
const SAVE_DELAY = 500;
const PASSING_FAULTS = ['offline', 'unavailable', 'internal'];

export const queryClient = new QueryClient({
  // What was deleted or hidden must not live on in a title, a menu or a card.
  queryCache: new QueryCache({
    onError: (error, query) => isGone(error) && query.setState({ data: undefined }),
  }),
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: KEPT_FOR,
      retry: (failures, error) => failures < 2 && PASSING_FAULTS.includes(errorCode(error) ?? ''),
    },
    // A write fails at once while offline, so the form can say so. Only the outbox queues.
    mutations: { networkMode: 'always' },
  },
});

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  data instanceof Object && 'pageParams' in data;

const firstPages = (data: unknown) =>
  isPaged(data)
    ? { pages: data.pages.slice(0, KEPT_PAGES), pageParams: data.pageParams.slice(0, KEPT_PAGES) }
    : data;

const stampOf = (ownerId: string) => `${ownerId} ${build}`;

/** Each endpoint's latest answer, then each one's second latest, so that one long list cannot push all others out. */
function worthKeeping(queries: DehydratedState['queries']) {
  const counts = new Map<unknown, number>();
  return queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => {
      const rank = counts.get(query.queryKey[0]) ?? 0;
      counts.set(query.queryKey[0], rank + 1);
      return { query, rank };
    })
    .sort((a, b) => a.rank - b.rank)
    .slice(0, KEPT_QUERIES)
    .map(({ query }) => query);
}

function save(ownerId: string) {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state, meta }) =>
      !isGone(state.error) && meta?.persist !== false && Date.now() - state.dataUpdatedAt < KEPT_FOR,
    serializeData: firstPages,
  });
  // A refresh that failed leaves the answer before it, which is all there is at the next start without a network.
  for (const { state } of queries) Object.assign(state, { status: 'success', error: null });
  return cacheStorage.write(JSON.stringify({ stamp: stampOf(ownerId), queries: worthKeeping(queries) }));
}

async function restore(ownerId: string) {
  const stored: Partial<DehydratedState & { stamp: string }> = JSON.parse(
    (await cacheStorage.read()) ?? '{}',
  );
  if (!stored.stamp?.startsWith(`${ownerId} `)) return;
  let { queries = [] } = stored;
  // Not all are dropped: the first start after an update may be at a fence with no signal.
  if (stored.stamp !== stampOf(ownerId)) {
    const { hasTodaysShape } = await import('./todays-shape');
    queries = queries.filter(({ queryKey, state }) => hasTodaysShape(queryKey, state.data));
  }
  hydrate(queryClient, { queries, mutations: [] });
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

let stopSaving: (() => void) | undefined;

/** Loads what this member saw last, and keeps it current on the device. A cache that fails is merely empty. */
export async function openCache(ownerId: string) {
  await restore(ownerId).catch(console.warn);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated' && type !== 'removed') return;
    timer ??= setTimeout(() => {
      timer = undefined;
      save(ownerId).catch(console.warn);
    }, SAVE_DELAY);
  });
  stopSaving = () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export async function clearCache() {
  stopSaving?.();
  queryClient.clear();
  await cacheStorage.remove().catch(console.warn);
}

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
