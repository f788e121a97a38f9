import type { ApiResponse } from '@spotter/domain/api/client';
import { ApiError } from '@spotter/domain/api/errors';
import type { UploadRest } from '@spotter/domain/attachments/attachment';
import type { DeviceFile, KeptFile, PutOptions } from '../storage/types';
import { call, type Call } from './item';
import { backOffMs, pause } from './retries';

export interface Wire {
  call(call: Call, signal: AbortSignal): Promise<unknown>;
  /** The file from `offset` to its end. */
  open(fileId: string, offset: number): Promise<DeviceFile | null>;
  put(file: DeviceFile, options: PutOptions): Promise<number>;
  /** The system carries the transfers on by itself, and reports no progress. */
  isLeftToSystem(): boolean;
}

/** With poor signal, a connection often hangs without failing. */
const STALL_SECONDS = 20;
const BROKE_OFF = 0;
/** The transfer was cut short, started at an outdated byte, or met a busy server. Nothing is wrong with the file. */
const BREAKS = [BROKE_OFF, 308, 408, 409, 412, 429, 502, 503, 504];

type Transfer = Pick<PutOptions, 'signal' | 'onProgress'>;

/** Resolves with the storage's status. */
async function transfer(wire: Wire, file: DeviceFile, { offset, ...rest }: UploadRest, outer: Transfer) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  outer.signal.addEventListener('abort', abort);
  // Counts ticks and not time, so that the hours for which the app was suspended are no silence.
  let silentSeconds = 0;
  const watchdog = setInterval(() => {
    silentSeconds = wire.isLeftToSystem() ? 0 : silentSeconds + 1;
    if (silentSeconds > STALL_SECONDS) abort();
  }, 1000);
  function onProgress(bytes: number) {
    silentSeconds = 0;
    outer.onProgress(offset + bytes);
  }
  try {
    return await wire.put(file, { ...rest, signal: controller.signal, onProgress });
  } catch {
    return BROKE_OFF;
  } finally {
    clearInterval(watchdog);
    outer.signal.removeEventListener('abort', abort);
  }
}

/**
 * Sends what the server lacks of a file, again after each break. The rest goes in one request, because that is all
 * that iOS carries on for a suspended app.
 */
export async function sendFile(wire: Wire, { id }: KeptFile, { signal, onProgress }: Transfer) {
  const resume = call('POST /attachments/:id/resume', { params: { id } });
  for (let reached = 0, vain = 0; !signal.aborted; vain++) {
    const { rest } = (await wire.call(resume, signal)) as ApiResponse<'POST /attachments/:id/resume'>;
    if (!rest) return;
    if (rest.offset > reached) [reached, vain] = [rest.offset, 0];
    onProgress(rest.offset);

    const file = await wire.open(id, rest.offset).catch((error: unknown) => {
      throw new ApiError('device_full', String(error));
    });
    if (!file) throw new ApiError('file_missing', 'The file is no longer on this device.');
    if (signal.aborted) break;
    const status = await transfer(wire, file, rest, { signal, onProgress });
    if (status >= 200 && status < 300) return;
    if (status === 507) throw new ApiError('storage_full', 'The server has no room for the file.');
    if (!BREAKS.includes(status)) throw new ApiError('upload_failed', `The storage answered ${status}.`);
    await pause(backOffMs(vain + 1), signal);
  }
  throw new Error('Sending was stopped.');
}
