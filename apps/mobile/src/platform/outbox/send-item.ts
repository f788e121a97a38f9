import { ApiError } from '@spotter/domain/api/errors';
import type { AttachmentUpload } from '@spotter/domain/attachments/attachment';
import type { PostUpload } from '@spotter/domain/posts/post';
import type { Activity, Call, NewItem, Upload } from './item';
import { pause } from './retries';
import { sendFile, type Wire } from './send-file';

interface Attempt {
  signal: AbortSignal;
  report(activity: Activity): void;
}

type UploadState = PostUpload | AttachmentUpload;

const filesIn = (state: UploadState) => ('files' in state ? state.files : [state]);

const LONGEST_CHECK_PAUSE_MS = 5000;

/** One attempt at an item. It keeps no progress: the server says what it still lacks. */
export async function sendItem(item: NewItem, wire: Wire, { signal, report }: Attempt) {
  let activity: Activity = { status: 'sending', sentBytes: {} };
  const update = (change: Partial<Activity>) => report((activity = { ...activity, ...change }));
  const progress = (id: string, bytes: number) =>
    update({ sentBytes: { ...activity.sentBytes, [id]: bytes } });

  async function ask(call: Call) {
    if (signal.aborted) throw new Error('Sending was stopped.');
    return wire.call(call, signal);
  }

  async function upload({ start, files, finish, check }: Upload) {
    const started = (await ask(start)) as UploadState;
    const announced = filesIn(started);
    // All at once, since a suspended app starts nothing more. One file's failure does not cut the others short.
    const results = await Promise.allSettled(
      files.map(async (file) => {
        const isMissing = announced.find(({ id }) => id === file.id)?.upload;
        if (isMissing)
          await sendFile(wire, file, { signal, onProgress: (bytes) => progress(file.id, bytes) });
        progress(file.id, file.bytes);
      }),
    );
    for (const result of results) if (result.status === 'rejected') throw result.reason;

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
