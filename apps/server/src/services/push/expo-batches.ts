import { setTimeout } from 'node:timers/promises';
import type { Db } from '../../core/database/connect.ts';
import { VendorRefusal } from '../fetch-json.ts';
import { bookCall, extendBooking } from './expo-pace.ts';

// Both as Expo asks.
const PUSHES_PER_CALL = 100;
const CALLS_AT_ONCE = 6;
/** How soon a direct message is noticed while the others wait for room. */
const LONGEST_SLEEP_MS = 50;

interface Waiting<Push, Ticket> {
  push: Push;
  direct: boolean;
  resolve(ticket: Ticket): void;
  reject(error: unknown): void;
}

/** Gives a function that sends one push. It gathers them into calls within Expo's limits, direct ones first. */
export function inBatches<Push, Ticket>(db: Db, call: (pushes: Push[]) => Promise<Ticket[]>) {
  type Batch = Waiting<Push, Ticket>[];
  const [directs, others]: [Batch, Batch] = [[], []];
  let halves: Batch[] = [];
  const running = new Set<Promise<unknown>>();
  let fastestMs = Infinity;
  let working = false;

  async function send(batch: Batch, bookingId: number, bookedAt: number) {
    // The first calls are slow on their way out, and there is nothing yet to compare them with.
    const isCold = fastestMs === Infinity;
    const [outcome] = await Promise.allSettled([call(batch.map(({ push }) => push))]);
    const tookMs = performance.now() - bookedAt;
    if (outcome.status === 'fulfilled') fastestMs = Math.min(fastestMs, tookMs);
    // Without the extension Expo may refuse a later call, which is then tried again.
    await extendBooking(db, bookingId, isCold ? tookMs : Math.max(0, tookMs - fastestMs)).catch(() => {});

    if (outcome.status === 'fulfilled')
      return outcome.value.forEach((ticket, index) => batch[index]?.resolve(ticket));
    const isRefused = outcome.reason instanceof VendorRefusal && outcome.reason.status === 400;
    if (!isRefused || batch.length === 1) return batch.forEach(({ reject }) => reject(outcome.reason));
    // One token of another project has the whole call refused, so halves go until it stands alone.
    halves.push(batch.splice(batch.length >> 1), batch);
    void work();
  }

  function nextLine() {
    halves = halves.filter(({ length }) => length > 0);
    return [directs, ...halves, others].find(({ length }) => length > 0);
  }

  async function startCall(line: Batch) {
    const direct = line[0]?.direct ?? false;
    if (!direct && running.size >= CALLS_AT_ONCE)
      return Promise.race([...running, setTimeout(LONGEST_SLEEP_MS)]);
    const bookedAt = performance.now();
    const booking = await bookCall(db, Math.min(line.length, PUSHES_PER_CALL), { direct });
    if (booking.id === null) return setTimeout(Math.max(0, Math.min(booking.waitMs, LONGEST_SLEEP_MS)));
    const sending = send(line.splice(0, booking.pushes), booking.id, bookedAt).finally(() =>
      running.delete(sending),
    );
    running.add(sending);
  }

  async function work() {
    if (working) return;
    working = true;
    // The caller's other pushes join first.
    await Promise.resolve();
    for (let line = nextLine(); line; line = nextLine()) {
      try {
        await startCall(line);
      } catch (error) {
        for (const { reject } of line.splice(0)) reject(error);
      }
    }
    working = false;
  }

  return (push: Push, { direct }: { direct: boolean }) =>
    new Promise<Ticket>((resolve, reject) => {
      (direct ? directs : others).push({ push, direct, resolve, reject });
      void work();
    });
}
