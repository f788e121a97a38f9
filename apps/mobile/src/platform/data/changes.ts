import type { Me } from '@spotter/domain/account/endpoints';
import { covers, type Change, type Circumstances, type WriteKey } from '@spotter/domain/api/change';
import { changes } from '@spotter/domain/api/changes';
import type { ApiKey, ApiRequest } from '@spotter/domain/api/client';
import { withPatches, type Identified, type Patch, type Records } from '@spotter/domain/api/records';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { cachedAnswers, learn, onAnswer, readAgain, type AnswerKey } from './answers';
import { queryClient } from './query-client';

export type Call = { [Key in ApiKey]: { key: Key; request: ApiRequest<Key> } }[ApiKey] & {
  /** With it, the server makes the call once, however often it is sent. */
  changeId?: string;
};

export interface MadeCall {
  call: Call;
  /** Milliseconds. */
  createdAt: number;
}

export const changeOf = ({ key }: Call) => (changes as Partial<Record<ApiKey, Change<WriteKey>>>)[key];

export function placeInOutbox(call: Call) {
  const change = changeOf(call);
  return { lane: change?.lane?.(call.request as never) ?? call.key, latestOnly: change?.latestOnly };
}

/** Every record of a kind that the device has, with the fields of all the answers that it is in. */
export function cachedRecords<Item extends Identified>(records: Records<Item>) {
  const byId = new Map<string, Item>();
  for (const { key, answer } of cachedAnswers(records.keys))
    for (const item of records.within(key, answer)) byId.set(item.id, { ...byId.get(item.id), ...item });
  return [...byId.values()];
}

/** What these writes show, each building on those before it. */
function patchesOf(made: (MadeCall & { answer?: unknown })[]) {
  const patches: Patch[] = [];
  const kinds = new Map<string, { items: unknown; applied: number }>();
  function allKnown<Item extends Identified>(records: Records<Item>) {
    const { items, applied } = kinds.get(records.name) ?? { items: cachedRecords(records), applied: 0 };
    const laid = withPatches(patches.slice(applied), records.name, {}, items);
    kinds.set(records.name, { items: laid, applied: patches.length });
    return laid as Item[];
  }
  const known: Circumstances<never>['known'] = (records, id) =>
    allKnown(records).find((item) => item.id === id);
  const {
    id = '',
    displayName = '',
    avatarUrl = null,
  } = queryClient.getQueryData<Me>(['GET /me', 'one', {}]) ?? {};

  for (const { call, createdAt, answer } of made) {
    const at = new Date(createdAt).toISOString();
    const circumstances = {
      known,
      allKnown,
      at,
      me: { id, displayName, avatarUrl },
      answer: answer as never,
    };
    patches.push(...(changeOf(call)?.shows?.(call.request as never, circumstances) ?? []));
  }
  return patches;
}

let waiting: MadeCall[] = [];
const usePending = create<Patch[]>(() => []);
const layAgain = () => usePending.setState(patchesOf(waiting), true);
onAnswer(() => waiting.length > 0 && layAgain());

/** The outbox names the writes that the server has neither confirmed nor refused, oldest first. */
export function setWaiting(made: MadeCall[]) {
  const isSame = (each: MadeCall, index: number) => each.createdAt === waiting[index]?.createdAt;
  if (made.length === waiting.length && made.every(isSame)) return;
  waiting = made;
  layAgain();
}

const bearingOn = (key: string) => (patches: Patch[]) => patches.filter((patch) => key in patch);
export const usePendingPatches = (key: string) => usePending(useShallow(bearingOn(key)));

/** The page of what was just deleted is still open while the member leaves it, and would only find it gone. */
function isDeletedBy({ key, request }: Call, [readKey, , readRequest]: AnswerKey) {
  const idIn = (parts: unknown) => (parts as { params?: Partial<Identified> }).params?.id;
  const isDeletion = key.startsWith('DELETE') && key.endsWith(':id');
  return (
    isDeletion && readKey.startsWith(key.replace('DELETE', 'GET')) && idIn(readRequest) === idIn(request)
  );
}

const isOutdatedBy = (call: Call, [key]: AnswerKey) =>
  !!changeOf(call)?.outdates.some((views) => covers(views, key));

/** The server has made the change. Resolves once what it outdates is read again. */
export function confirm(made: MadeCall, answer: unknown) {
  const { call } = made;
  learn(...patchesOf([{ ...made, answer }]));
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => isDeletedBy(call, queryKey as AnswerKey),
    refetchType: 'none',
  });
  return readAgain((key) => isOutdatedBy(call, key) && !isDeletedBy(call, key));
}

/** Reads again all that a write bears on, when it was refused or what came of it is not known. */
export function doubt(made: MadeCall) {
  const patches = patchesOf([made]);
  return readAgain(
    (key) =>
      !isDeletedBy(made.call, key) &&
      (isOutdatedBy(made.call, key) || patches.some((patch) => key[0] in patch)),
  );
}
