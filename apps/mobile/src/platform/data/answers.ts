import { covers, type ReadKey, type Views } from '@spotter/domain/api/change';
import { sharedRecords } from '@spotter/domain/api/changes';
import { withPatches, type Patch } from '@spotter/domain/api/records';
import {
  hashKey,
  notifyManager,
  replaceEqualDeep,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import { queryClient } from './query-client';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Pages = InfiniteData<Page<unknown>>;
export type AnswerKey = readonly [key: string, shape: 'one' | 'pages', request: object];

const cache = queryClient.getQueryCache();
const keyOf = (query: Query) => query.queryKey as AnswerKey;

export const joinPages = <Item>({ pages }: Pick<InfiniteData<Page<Item>>, 'pages'>): Page<Item> => ({
  ...pages[0],
  items: pages.flatMap((page) => page.items),
  nextCursor: pages.at(-1)?.nextCursor ?? null,
});

/** Each page keeps its length, and the last takes the rest. */
function splitPages(before: Pages | undefined, joined: Page<unknown>): Pages {
  if (!before) return { pages: [joined], pageParams: [null] };
  const rest = [...joined.items];
  const pages = before.pages.map((page, index) => ({
    ...page,
    items: rest.splice(0, index < before.pages.length - 1 ? page.items.length : rest.length),
  }));
  return { ...before, pages };
}

const answerOf = (query: Query) =>
  query.state.data && keyOf(query)[1] === 'pages' ? joinPages(query.state.data as Pages) : query.state.data;

/** What the device has of these endpoints, the oldest answer first. */
export const cachedAnswers = (keys: string[]) =>
  cache
    .findAll({ predicate: (query) => keys.includes(keyOf(query)[0]) && query.state.data !== undefined })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .map((query) => ({ key: keyOf(query)[0] as ReadKey, answer: answerOf(query) }));

function patchQuery(query: Query, patches: Patch[]) {
  const [key, shape, request] = keyOf(query);
  const { data, dataUpdatedAt, isInvalidated } = query.state;
  if (!patches.some((patch) => key in patch)) return;
  const answer = withPatches(patches, key, request, answerOf(query));
  if (answer === undefined) return;
  const next = replaceEqualDeep(
    data,
    shape === 'pages' ? splitPages(data as Pages, answer as Page<unknown>) : answer,
  );
  if (next === data) return;
  // The rest of the answer is as old as it was.
  query.setData(next, { manual: true, updatedAt: dataUpdatedAt });
  if (isInvalidated) query.invalidate();
}

/** The loads that are under way, in the order that they began, each with the news that its answer may lack. */
const loads = new Map<string, { signal: AbortSignal; missed: Patch[] }>();

/** All pages and retries of one load share its signal. */
export function noteLoad({ queryKey, signal }: { queryKey: readonly unknown[]; signal: AbortSignal }) {
  const hash = hashKey(queryKey);
  if (loads.get(hash)?.signal === signal) return;
  loads.delete(hash);
  loads.set(hash, { signal, missed: [] });
  signal.addEventListener('abort', () => loads.get(hash)?.signal === signal && loads.delete(hash));
}

function spread(patches: Patch[], olderLoads: { missed: Patch[] }[], except?: Query) {
  for (const { missed } of olderLoads) missed.push(...patches);
  notifyManager.batch(() =>
    cache.getAll().forEach((query) => query === except || patchQuery(query, patches)),
  );
}

/** Puts what the server has confirmed or broadcast into every answer, also into those still on their way. */
export const learn = (...patches: Patch[]) => spread(patches, [...loads.values()]);

function receive(query: Query) {
  const load = loads.get(query.queryHash);
  if (!load) return;
  const begun = [...loads.values()];
  patchQuery(query, load.missed);

  const key = keyOf(query)[0] as ReadKey;
  const { data, fetchMeta } = query.state;
  const fresh = fetchMeta?.fetchMore ? (data as Pages).pages.at(-1) : answerOf(query);
  const news = sharedRecords
    .filter(({ keys }) => keys.includes(key))
    .map((records) => records.refresh(...records.within(key, fresh)));
  if (news.length > 0) spread(news, begun.slice(0, begun.indexOf(load)), query);
}

const listeners = new Set<() => void>();
export const onAnswer = (listener: () => void) => listeners.add(listener);

cache.subscribe((event) => {
  if (event.type !== 'updated') return;
  const { action, query } = event;
  const isAnswer = action.type === 'success' && !action.manual;
  if (isAnswer) receive(query);
  if (isAnswer || action.type === 'error') loads.delete(query.queryHash);
  if (isAnswer) for (const listener of listeners) listener();
});

/** Reads again what is on screen of these answers, and the others when they are next shown. */
export async function readAgain(isOutdated: (key: AnswerKey) => boolean) {
  const predicate = (query: Query) => isOutdated(keyOf(query));
  // The library restarts a refresh but lets a first load run on, whose answer may be from before the change.
  const loading = cache
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await Promise.all([
    queryClient.invalidateQueries({ predicate }),
    ...loading.map(async ({ promise, queryKey }) => {
      await promise?.catch(() => {});
      await queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    }),
  ]);
}

/** For news from outside, such as a broadcast. What a write outdates is declared with its endpoint. */
export const invalidate = (...views: Views[]) =>
  readAgain(([key]) => views.some((each) => covers(each, key)));
