import type { QueuedKey } from '@spotter/domain/api/changes';
import type { ApiRequest } from '@spotter/domain/api/client';
import { ApiError } from '@spotter/domain/api/errors';
import { router } from 'expo-router';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { placeInOutbox } from '../data/changes';
import { newId } from '../data/new-id';
import { usePreferences } from '../device/preferences';
import { toast } from '../device/toast';
import { textOfCode } from '../language/error-text';
import { api } from '../server/api';
import { isOnline, onOnlineChange } from '../server/online';
import { onSignOut, useSession } from '../session/session';
import { putFile } from '../storage/device-file';
import { fileStore } from '../storage/file-store';
import { recordStore } from '../storage/record-store';
import { clearRecords, shelf } from '../storage/shelf';
import { isLeftToSystem } from './background';
import { createOutbox, type Outbox } from './create-outbox';
import { answerOf, showSent, showUnsure, showWaiting, unlessMadeBefore } from './effects';
import { outboxFormat } from './format';
import { call, type NewItem, type OutboxItem, type StoredItem } from './item';
import { watchMobileData } from './metered';
import { otherTabs } from './tabs';
import { useOutboxTexts } from './texts';
import { isUndo } from './undo';

export { call, filesOf, type OutboxItem, type Upload } from './item';
export { isUndo };

/** `answer` is that of the item's last call, or undefined if it was lost or another tab has sent it. */
type SentListener = (item: StoredItem, answer: unknown) => void;

const FORM_PATIENCE_MS = 2000;
const t = useOutboxTexts.translate;
const useItems = create<OutboxItem[]>(() => []);
const sentListeners = new Set<SentListener>();
let running: { memberId: string; outbox: Outbox; stop(): Promise<unknown> } | undefined;

/** By item, the forms that wait for what becomes of it: nothing once it is sent, or else the refusal. */
const openForms = new Map<string, (refusal?: ApiError) => void>();

function list(items: OutboxItem[]) {
  useItems.setState(items, true);
  showWaiting(items);
}

function announceSent(item: StoredItem, outcome: unknown) {
  const shown = showSent(item, outcome);
  for (const listener of sentListeners) listener(item, answerOf(outcome));
  openForms.get(item.id)?.();
  return shown;
}

function announceFailed(item: StoredItem) {
  void showUnsure(item);
  const form = openForms.get(item.id);
  if (form) return form(new ApiError(item.error ?? 'internal', 'The server has refused the change.'));
  const view = { label: t('view'), onPress: () => router.navigate('/settings/uploads') };
  toast.info(`${t('failed')}. ${textOfCode(item.error ?? undefined)}`, view);
}

function start(memberId: string) {
  const outbox = createOutbox({
    name: `outbox/${memberId}`,
    records: recordStore(outboxFormat, memberId),
    wire: {
      call: ({ key, request, changeId }, signal) =>
        api(key, request as never, { signal, changeId }).catch(unlessMadeBefore),
      open: fileStore.open,
      put: putFile,
      isLeftToSystem,
    },
    otherTabs,
    dropFile: fileStore.drop,
    onChange: list,
    onSent: announceSent,
    onFailed: announceFailed,
  });

  // Until the device has told, no file may leave under the Wi-Fi rule.
  let onMobileData = true;
  const connect = () =>
    outbox.setConnection({
      online: isOnline(),
      carriesFiles: !(onMobileData && usePreferences.getState().wifiOnly),
    });
  const subscriptions = [
    onOnlineChange(connect),
    usePreferences.subscribe(connect),
    watchMobileData((next) => {
      onMobileData = next;
      connect();
    }),
  ];
  connect();

  function stop() {
    for (const unsubscribe of subscriptions) unsubscribe();
    list([]);

    return outbox.stop();
  }
  return { memberId, outbox, stop };
}

function followSession({ userId } = useSession.getState()) {
  if (running?.memberId === userId) return;
  void running?.stop();
  running = userId ? start(userId) : undefined;
}

followSession();
useSession.subscribe((session) => followSession(session));

onSignOut({
  async warning() {
    const drafts = running ? await shelf(`drafts/${running.memberId}`).all() : [];
    const count = drafts.length + useItems.getState().length;
    return count > 0 ? t('unsent', { count }) : undefined;
  },
  cleanUp: () => Promise.all([clearRecords(), fileStore.clear()]),
});

async function store({ id = newId(), ...item }: NewItem) {
  if (!running) throw new ApiError('unauthorized', 'Nobody is signed in.');
  await running.outbox.enqueue({ id, ...item }).catch((error: unknown) => {
    throw new ApiError('device_full', String(error));
  });
  return id;
}

/** Stores files and uploads them when it can. Resolves with the item's id once it is stored. */
export const enqueue: (item: Omit<NewItem, 'call' | 'latestOnly'>) => Promise<string> = store;

type WriteOptions = Pick<NewItem, 'id' | 'label' | 'meta' | 'uploads'>;

/** Stores a write, shows it at once wherever its endpoint declares, and sends it when it can. */
export function queueWrite<Key extends QueuedKey>(key: Key, request: ApiRequest<Key>, options: WriteOptions) {
  const made = { ...call(key, request), changeId: newId() };
  return store({ ...options, ...placeInOutbox(made), call: made });
}

/** `queueWrite` for a form. A prompt refusal is thrown, so that the form keeps its input and says why. */
export async function submitWrite<Key extends QueuedKey>(
  key: Key,
  request: ApiRequest<Key>,
  options: Omit<WriteOptions, 'id'>,
) {
  const id = newId();
  const outcome = new Promise<ApiError | 'waits' | undefined>((resolve) => {
    openForms.set(id, resolve);
    setTimeout(resolve, isOnline() ? FORM_PATIENCE_MS : 0, 'waits');
  }).finally(() => openForms.delete(id));
  await queueWrite(key, request, { ...options, id });
  const refusal = await outcome;
  if (refusal === 'waits') toast.info(t('kept'));
  else if (refusal) {
    await discard(id);
    throw refusal;
  }
}

export const retry = async (id: string) => running?.outbox.retry(id);
export const discard = async (id: string, options?: { keepFiles: boolean }) =>
  running?.outbox.discard(id, options);

export function onSent(listener: SentListener) {
  sentListeners.add(listener);
  return () => void sentListeners.delete(listener);
}

/** The unsent items of all lanes whose name starts with `lanePrefix`, oldest first. */
export const useOutbox = <Meta = unknown>(lanePrefix = '') =>
  useItems(
    useShallow((items) => items.filter(({ lane }) => lane.startsWith(lanePrefix))),
  ) as OutboxItem<Meta>[];

/** Redraws only when the answer changes, and not with each step of an upload. */
export const useUnsentCount = (lanePrefix: string) =>
  useItems((items) => items.filter(({ lane }) => lane.startsWith(lanePrefix)).length);

/** Such as "Wartet auf Netz", or why the item has failed. */
export function useStatusText() {
  const texts = useOutboxTexts();
  return (item: OutboxItem) => {
    const { status, waitsFor, error } = item;
    if (status === 'failed') return `${texts('failed')}. ${textOfCode(error ?? undefined)}`;
    if (isUndo(item)) return texts('undoing');
    return texts(waitsFor ?? (error === 'update_required' ? 'update' : status));
  };
}
