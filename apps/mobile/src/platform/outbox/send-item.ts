import { ApiError } from '@spotter/domain/api/errors';
import type { AttachmentUpload, UploadTarget } from '@spotter/domain/attachments/attachment';
import type { PostUpload } from '@spotter/domain/posts/post';
import { MINUTE_MS } from '@spotter/domain/time/units';
import type { DeviceFile, KeptFile, PutOptions } from '../storage/types';
import type { Activity, Call, NewItem, Upload } from './item';
import { pause } from './retries';

export interface Wire {
  call(call: Call): Promise<unknown>;
  open(fileId: string): Promise<DeviceFile | null>;
  put(file: DeviceFile, options: PutOptions): Promise<number>;
}

interface Attempt {
  signal: AbortSignal;
  report(activity: Activity): void;
  beforeFinish(): Promise<void>;
}

type UploadState = PostUpload | AttachmentUpload;

const filesIn = (state: UploadState) => ('files' in state ? state.files : [state]);

const ALREADY_STORED = 412;
/** With poor signal, a connection often hangs without failing. */
const STALL_MS = MINUTE_MS;
const LONGEST_CHECK_PAUSE_MS = 5000;

/** One attempt at an item. It keeps no progress: the server says which files it still lacks. */
export async function sendItem(item: NewItem, wire: Wire, { signal, report, beforeFinish }: Attempt) {
  let activity: Activity = { status: 'sending', sentBytes: {} };
  const update = (change: Partial<Activity>) => report((activity = { ...activity, ...change }));
  const progress = (id: string, bytes: number) =>
    update({ sentBytes: { ...activity.sentBytes, [id]: bytes } });

  function stopIfAborted() {
    if (signal.aborted) throw new Error('Sending was stopped.');
  }

  async function ask(call: Call) {
    stopIfAborted();
    return wire.call(call);
  }

  async function put({ id }: KeptFile, target: UploadTarget) {
    const file = await wire.open(id);
    if (!file) throw new ApiError('file_missing', 'The file is no longer on this device.');
    stopIfAborted();
    const transfer = new AbortController();
    const abort = () => transfer.abort();
    signal.addEventListener('abort', abort);
    let watchdog = setTimeout(abort, STALL_MS);
    const onProgress = (bytes: number) => {
      clearTimeout(watchdog);
      watchdog = setTimeout(abort, STALL_MS);
      progress(id, bytes);
    };
    const status = await wire.put(file, { ...target, signal: transfer.signal, onProgress }).catch(() => 0);
    clearTimeout(watchdog);
    signal.removeEventListener('abort', abort);
    if (status === 507) throw new ApiError('storage_full', 'The server has no room for the file.');
    const isStored = (status >= 200 && status < 300) || status === ALREADY_STORED;
    if (!isStored) throw new ApiError('upload_failed', `The storage answered ${status}.`);
  }

  async function upload({ start, files, finish, check }: Upload) {
    const started = (await ask(start)) as UploadState;
    const announced = filesIn(started);
    // One file's failure does not cut the others short: what they store need not be sent again.
    const results = await Promise.allSettled(
      files.map(async (file) => {
        const target = announced.find(({ id }) => id === file.id)?.upload;
        if (target) await put(file, target);
        progress(file.id, file.bytes);
      }),
    );
    for (const result of results) if (result.status === 'rejected') throw result.reason;

    await beforeFinish();
    let state = (await ask(finish)) as UploadState;
    for (let wait = 250; check && state.status === 'processing'; wait *= 1.3) {
      update({ status: 'processing' });
      await pause(Math.min(wait, LONGEST_CHECK_PAUSE_MS), signal);
      state = (await ask(check)) as UploadState;
    }
    if (state.status === 'failed') {
      const reasons = filesIn(state).flatMap(({ id, failure }) => (failure ? [[id, failure]] : []));
      throw new ApiError(
        state.failure ?? 'processing_failed',
        'A file was refused.',
        Object.fromEntries(reasons),
      );
    }
    return state;
  }

  update({});
  let answer: unknown;
  for (const each of item.uploads ?? []) answer = await upload(each);
  return item.call ? ask(item.call) : answer;
}
