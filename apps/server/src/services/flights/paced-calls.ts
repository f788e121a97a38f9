import { setTimeout as pause } from 'node:timers/promises';
import { VendorRefusal } from '../fetch-json.ts';
import { describeFailure } from './failure.ts';
import type { Board } from './source.ts';

export type AirportBoard = Required<Pick<Board, 'flights' | 'problems'>>;

/** What a refusal means: ask again shortly, the quota is used up, or the key is no good. Any other ends one call. */
export type Verdict = 'busy' | 'spent' | 'denied' | undefined;

const RETRIES = 2;
/** A longer wait would hold up the scan, and the next one is an hour away. */
const LONGEST_WAIT_SECONDS = 60;
/** One airport can be barred to a good key, so it takes several refusals and no answer to give the key up. */
const DENIALS = 3;

class Stopped extends Error {}

/**
 * The calls of one scan to a timetable's vendor. They start at its rate and do not wait for each other, so an airport
 * that hangs holds up no other.
 */
export function pacedCalls(perSecond: number, judge: (refusal: VendorRefusal) => Verdict) {
  const spacingMs = 1000 / perSecond;
  let line = Promise.resolve();
  let stopReason: string | undefined;
  let [answers, denials] = [0, 0];

  const stop = (reason: string) => void (stopReason ??= reason);

  function turn() {
    const mine = line;
    line = mine.then(() => (stopReason ? undefined : pause(spacingMs)));
    return mine;
  }

  async function call<Answer>(send: () => Promise<Answer>, attempt = 0): Promise<Answer> {
    await turn();
    if (stopReason) throw new Stopped();
    try {
      const answer = await send();
      answers++;
      return answer;
    } catch (error) {
      if (!(error instanceof VendorRefusal)) throw error;
      const verdict = judge(error);
      if (verdict === 'spent') stop(`The quota is spent. ${describeFailure(error)}`);
      if (verdict === 'denied' && ++denials >= DENIALS && answers === 0) stop(describeFailure(error));
      if (stopReason) throw new Stopped();
      const waitMs = error.retryAfterSeconds
        ? error.retryAfterSeconds * 1000
        : spacingMs * 2 ** (attempt + 1);
      if (verdict !== 'busy' || attempt === RETRIES || waitMs > LONGEST_WAIT_SECONDS * 1000) throw error;
      await pause(waitMs);
      return call(send, attempt + 1);
    }
  }

  /** Joins the boards. One that failed is named and costs no other; with no answer at all, this throws. */
  async function collect(
    reads: (readonly [airport: string, board: Promise<AirportBoard>])[],
  ): Promise<AirportBoard> {
    let unread = 0;
    const boards = await Promise.all(
      reads.map(([airport, board]) =>
        board.catch((error: unknown): AirportBoard => {
          if (!(error instanceof Stopped))
            return { flights: [], problems: [`${airport}: ${describeFailure(error)}`] };
          unread++;
          return { flights: [], problems: [] };
        }),
      ),
    );
    const problems = boards.flatMap((board) => board.problems);
    if (stopReason) problems.unshift(`${stopReason} Boards not read: ${unread}.`);
    if (answers === 0 && problems.length > 0) throw new Error(problems[0]);
    return { flights: boards.flatMap((board) => board.flights), problems };
  }

  return { call, collect, stop };
}
