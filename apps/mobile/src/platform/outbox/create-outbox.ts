import { ApiError } from '@spotter/domain/api/errors';
import type { RecordStore } from '../storage/types';
import { filesOf, type Activity, type NewItem, type OutboxItem, type StoredItem } from './item';
import { backOffMs, codeOf, givesUp, isWaitedOut, pause } from './retries';
import type { Wire } from './send-file';
import { sendItem } from './send-item';
import type { otherTabs } from './tabs';
import { isUndo, undoCallsOf, undoItemsOf, undoLaneOf } from './undo';

export interface Connection {
  online: boolean;
  /** False on mobile data while the member wants media on Wi-Fi only. */
  carriesFiles: boolean;
}

export interface OutboxPorts {
  name: string;
  records: RecordStore<StoredItem>;
  wire: Wire;
  otherTabs: typeof otherTabs;
  dropFile(id: string): Promise<void>;
  onChange(items: OutboxItem[]): void;
  /** The item stays listed until this has resolved, so that no list shows a gap. */
  onSent(item: StoredItem, answer: unknown): Promise<void>;
  onFailed(item: StoredItem): void;
}

export function createOutbox({ records, ...ports }: OutboxPorts) {
  let items: StoredItem[] = [];
  let connection: Connection = { online: false, carriesFiles: false };
  let shown = new Map<string, OutboxItem>();
  let stopped = false;
  let lastWrite: Promise<unknown> = Promise.resolve();
  /** The most bytes that an item had sent when an attempt broke off. */
  const furthest = new Map<string, number>();
  const busyLanes = new Set<string>();
  const attempts = new Map<string, { controller: AbortController; activity?: Activity }>();

  const tabs = ports.otherTabs(ports.name, async ({ sent }) => {
    if (sent) await ports.onSent(sent, undefined);
    await reload();
  });

  const mayTravel = (item: StoredItem) => connection.carriesFiles || filesOf(item).length === 0;

  function waitsFor(item: StoredItem) {
    if (!connection.online) return 'network';
    return mayTravel(item) ? null : 'wifi';
  }

  const nextIn = (lane: string) =>
    stopped || items.some((item) => item.lane === undoLaneOf(lane))
      ? undefined
      : items.find((item) => item.lane === lane && !item.failed && !waitsFor(item));

  function viewOf(item: StoredItem): OutboxItem {
    const activity = attempts.get(item.id)?.activity;
    const status = item.failed ? 'failed' : (activity?.status ?? 'waiting');
    const view = {
      ...item,
      meta: item.meta,
      status,
      waitsFor: waitsFor(item),
      sentBytes: activity?.sentBytes ?? {},
    } as const;
    // An unchanged item keeps its identity, so that one upload's progress redraws nothing else.
    const before = shown.get(item.id);
    const isSame =
      before?.createdAt === view.createdAt &&
      (['status', 'waitsFor', 'error', 'attempts'] as const).every((name) => before[name] === view[name]) &&
      (!activity || before.sentBytes === activity.sentBytes);
    return isSame ? before : view;
  }

  function show() {
    if (stopped) return;
    shown = new Map(items.map((item) => [item.id, viewOf(item)]));
    ports.onChange([...shown.values()]);
  }

  function advance() {
    for (const [id, { controller, activity }] of attempts) {
      const item = items.find((each) => each.id === id);
      // A running transfer often outlives a moment without signal, so only the Wi-Fi rule ends it.
      if (!item || !mayTravel(item) || (!activity && !connection.online)) controller.abort();
    }
    show();
    for (const { lane } of items) if (!busyLanes.has(lane) && nextIn(lane)) void drain(lane);
  }

  /** Storage is the truth, shared with other tabs. Changes to it take turns, each on fresh records. */
  function inTurn(change?: () => Promise<unknown>) {
    const read = async () => (items = (await records.all()).sort((a, b) => a.createdAt - b.createdAt));
    const turn = lastWrite.then(async () => {
      if (stopped) return;
      await read();
      if (change) {
        await change();
        await read();
        if (!stopped) tabs.tell({});
      }
      advance();
    });
    lastWrite = turn.catch(() => undefined);
    return turn;
  }

  const reload = () => inTurn();
  const nextCreatedAt = () => Math.max(Date.now(), (items.at(-1)?.createdAt ?? 0) + 1);

  /** The stored item, unless it was discarded or replaced meanwhile. */
  const current = ({ id, createdAt }: StoredItem) =>
    items.find((item) => item.id === id && item.createdAt === createdAt);

  const amend = (item: StoredItem, change: Partial<StoredItem>) =>
    inTurn(async () => {
      const stored = current(item);
      if (stored) await records.put({ ...stored, ...change });
    });

  async function remove(item: StoredItem, keepFiles = false) {
    await records.remove(item.id);
    furthest.delete(item.id);
    const fileIds = [...filesOf(item).map(({ id }) => id), ...(item.companions ?? [])];
    if (!keepFiles) await Promise.all(fileIds.map((id) => ports.dropFile(id)));
  }

  async function attempt(item: StoredItem, waits: number) {
    const running: { controller: AbortController; activity?: Activity } = {
      controller: new AbortController(),
    };
    const { signal } = running.controller;
    attempts.set(item.id, running);
    try {
      if (!item.begun && undoCallsOf(item).length > 0) await amend(item, { begun: true });
      const answer = await sendItem(item, ports.wire, {
        signal,
        report(activity) {
          running.activity = activity;
          show();
        },
      });
      if (stopped || !current(item)) return 0;
      await ports.onSent(item, answer);
      if (!stopped) tabs.tell({ sent: item });
      await inTurn(async () => current(item) && remove(item));
      return 0;
    } catch (cause) {
      if (signal.aborted) return 0;
      const sentBytes = Object.values(running.activity?.sentBytes ?? {}).reduce(
        (sum, bytes) => sum + bytes,
        0,
      );
      running.activity = undefined;
      const error = connection.online ? codeOf(cause) : 'offline';
      const counted = item.attempts + (isWaitedOut(error) ? 0 : 1);
      const refusedFiles = cause instanceof ApiError ? Object.keys(cause.fields ?? {}) : [];
      const tried = { error, refusedFiles, attempts: counted, failed: givesUp(error, counted) };
      // An undo is never kept for a later retry, which could take away what has been sent again since.
      await (tried.failed && isUndo(item) ? inTurn(() => remove(item)) : amend(item, tried));
      if (tried.failed) {
        ports.onFailed({ ...item, ...tried });
        return 0;
      }
      // An upload that gets on has a link, however poor.
      const inVain = sentBytes > (furthest.get(item.id) ?? 0) ? 1 : waits + 1;
      if (inVain === 1) furthest.set(item.id, sentBytes);
      await pause(backOffMs(inVain), signal);
      return inVain;
    } finally {
      attempts.delete(item.id);
      show();
    }
  }

  async function drain(lane: string) {
    busyLanes.add(lane);
    try {
      await tabs.alone(lane, async () => {
        await reload();
        let waits = 0;
        for (let item = nextIn(lane); item; item = nextIn(lane)) waits = await attempt(item, waits);
      });
    } finally {
      busyLanes.delete(lane);
    }
    if (nextIn(lane)) void drain(lane);
  }

  void reload();

  return {
    /** Resolves once the item is stored, which is before anything is sent. */
    enqueue: (item: NewItem & { id: string }) =>
      inTurn(async () => {
        await records.put({ ...item, createdAt: nextCreatedAt(), attempts: 0, error: null, failed: false });
        const outdated = items.filter(
          ({ id, lane }) => item.latestOnly && lane === item.lane && id !== item.id,
        );
        for (const each of outdated) await remove(each);
      }),

    retry: (id: string) =>
      inTurn(async () => {
        const item = items.find((each) => each.id === id);
        if (item?.failed) await records.put({ ...item, attempts: 0, error: null, failed: false });
        else attempts.get(id)?.controller.abort();
      }),

    /** Also takes back what the server has of it, as soon as there is a signal. */
    discard: (id: string, { keepFiles = false } = {}) =>
      inTurn(async () => {
        const item = items.find((each) => each.id === id);
        if (!item) return;
        if (item.begun) for (const undo of undoItemsOf(item, nextCreatedAt())) await records.put(undo);
        await remove(item, keepFiles);
      }),

    setConnection(next: Connection) {
      connection = next;
      advance();
    },

    stop() {
      stopped = true;
      for (const { controller } of attempts.values()) controller.abort();
      tabs.close();
      return lastWrite;
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
