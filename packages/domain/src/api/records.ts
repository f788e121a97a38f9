import type { ReadKey } from './change.ts';
import type { ApiRequest, ApiResponse } from './client.ts';

export interface Identified {
  id: string;
}

/** By endpoint, how its answers change. All pages of a list come as one. */
export type Patch = Record<string, (answer: never, request: never) => unknown>;

export const patchOf = <Key extends ReadKey>(
  key: Key,
  change: (answer: ApiResponse<Key>, request: ApiRequest<Key>) => ApiResponse<Key>,
): Patch => ({ [key]: (answer, request) => answer && change(answer, request) });

export const withPatches = <Answer>(patches: Patch[], key: string, request: unknown, answer: Answer) =>
  patches.reduce(
    (laid, patch) => (key in patch ? (patch[key]?.(laid as never, request as never) as Answer) : laid),
    answer,
  );

/** Where an answer holds records of one kind. */
export interface Place<Item, Answer, Request> {
  /** Passes each record through `change`, which drops it by returning nothing. */
  map(answer: Answer, change: (item: Item) => Item | undefined): Answer;
  /** Replaces these records, and adds the new ones that belong here. The answer may not have been loaded yet. */
  put?(answer: Answer | undefined, items: Item[], request: Request): Answer | undefined;
}

export const mapItems = <Item>(items: Item[], change: (item: Item) => Item | undefined) =>
  items.flatMap((item) => change(item) ?? []);

/** A record's own page. A deleted record stays on it while the member leaves. */
export const itself = <Item extends Identified, Answer extends Item>(): Place<
  Item,
  Answer,
  { params: Identified }
> => ({
  map: (answer, change) => (change(answer) ?? answer) as Answer,
  put(answer, items, { params }) {
    const item = items.find(({ id }) => id === params.id);
    return item ? ({ ...answer, ...item } as Answer) : answer;
  },
});

interface Listing<Item, Request> {
  /** Whether the list that was asked for has this record. Undefined where only the server can tell. */
  takes(item: Item, request: Request): boolean | undefined;
  order?(a: Item, b: Item): number;
}

/** An answer that is an array of records. Without a listing, it gains none until it is read again. */
export const inArray = <Item extends Identified, Request>(
  listing?: Listing<Item, Request>,
): Place<Item, Item[], Request> => ({
  map: mapItems,
  put(answer, items, request) {
    const listed = [...(answer ?? [])];
    for (const item of items) {
      const was = listed.findIndex(({ id }) => id === item.id);
      const [old] = was < 0 ? [] : listed.splice(was, 1);
      if (!(listing?.takes(item, request) ?? old)) continue;
      const order = listing?.order ?? (() => 0);
      const place = old && order(old, item) === 0 ? was : listed.findIndex((each) => order(item, each) < 0);
      listed.splice(place < 0 ? listed.length : place, 0, item);
    }
    return answer || listed.length > 0 ? listed : undefined;
  },
});

export function inPages<Item extends Identified, Request>(
  listing?: Listing<Item, Request>,
): Place<Item, { items: Item[]; nextCursor: string | null }, Request> {
  const { put } = inArray(listing);
  return {
    map: (page, change) => ({ ...page, items: mapItems(page.items, change) }),
    put(page, added, request) {
      const items = put?.(page?.items, added, request);
      return items && { nextCursor: null, ...page, items };
    },
  };
}

/** An answer with an array of records in one of its fields. */
export const inField = <Item, Field extends string, Answer extends Record<Field, Item[]>>(
  field: Field,
): Place<Item, Answer, unknown> => ({
  map: (answer, change) => ({ ...answer, [field]: mapItems(answer[field], change) }),
});

type Places<Item> = { [Key in ReadKey]?: Place<Item, ApiResponse<Key>, ApiRequest<Key>> };

export interface Records<Item extends Identified> {
  /** Under this name, each patch also applies to a plain array of the records. */
  name: string;
  keys: ReadKey[];
  within(key: ReadKey, answer: unknown): Item[];
  change(id: string, change: (item: Item) => Partial<Item>): Patch;
  changeAll(change: (item: Item) => Item): Patch;
  put(...items: Item[]): Patch;
  remove(id: string): Patch;
  /** Brings every copy of these records up to what the server has just said of them. */
  refresh(...items: ((Identified & Partial<Item>) | undefined)[]): Patch;
}

/** Names the answers that show one kind of record, so that a change to one shows in all of them. */
export function defineRecords<Item extends Identified>(
  name: string,
  places: Places<Item>,
  /** Fields whose value depends on the answer that they are in. */
  unshared: (keyof Item)[] = [],
): Records<Item> {
  const all = { ...places, [name]: inArray({ takes: () => true }) } as Record<
    string,
    Place<Item, unknown, unknown>
  >;
  const patch = (lay: (place: (typeof all)[string], answer: unknown, request: unknown) => unknown): Patch =>
    Object.fromEntries(
      Object.entries(all).map(([key, place]) => [key, (answer, request) => lay(place, answer, request)]),
    );
  const changeAll = (change: (item: Item) => Item | undefined) =>
    patch((place, answer) => answer && place.map(answer, change));

  function refreshing(items: ((Identified & Partial<Item>) | undefined)[]) {
    const byId = new Map(items.map((item) => [item?.id, item]));
    return (item: Item) => {
      const fresh = byId.get(item.id);
      if (!fresh) return item;
      const shared = Object.entries(fresh).filter(
        ([field]) => field in item && !unshared.includes(field as keyof Item),
      );
      return { ...item, ...Object.fromEntries(shared) };
    };
  }

  return {
    name,
    keys: Object.keys(places) as ReadKey[],
    within(key, answer) {
      const found: Item[] = [];
      all[key]?.map(answer, (item) => void found.push(item));
      return found;
    },
    change: (id, change) => changeAll((item) => (item.id === id ? { ...item, ...change(item) } : item)),
    changeAll,
    put: (...items) =>
      patch((place, answer, request) =>
        place.put ? place.put(answer, items, request) : answer && place.map(answer, refreshing(items)),
      ),
    remove: (id) => changeAll((item) => (item.id === id ? undefined : item)),
    refresh: (...items) => changeAll(refreshing(items)),
  };
}

/** A counter that includes the member's own mark, such as a like, after that mark was set or taken back. */
export const recount = (count: number, was: boolean, is: boolean) => count + Number(is) - Number(was);
