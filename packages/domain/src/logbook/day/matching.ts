import { median, type Frame } from './bursts.ts';

export interface TimedMovement {
  id: string;
  /** The best known time of landing or take-off, in milliseconds. */
  at: number;
}

/** The movement that the member has confirmed for a burst, by the burst's index. */
export type Confirmations<Movement> = ReadonlyMap<number, Movement>;

const SECOND = 1000;
/** Boards give whole minutes, so one confirmation fixes the clock only to within a minute. */
const CLOCK_TRIALS = Array.from({ length: 25 }, (_, step) => (step - 12) * 5 * SECOND);
const FAR = 90 * SECOND;
const SUGGESTION_WINDOW = 20 * 60 * SECOND;
const MAX_SUGGESTIONS = 5;

const misfit = (difference: number) => Math.min(1, (difference / FAR) ** 2);

/** What to add to the camera's time: near what the confirmations say, where all bursts together fit best. */
function clockCorrection(
  bursts: Frame[],
  movements: TimedMovement[],
  confirmed: Confirmations<TimedMovement>,
) {
  if (confirmed.size === 0) return 0;
  const rough = median(
    [...confirmed].map(([index, movement]) => movement.at - (bursts[index]?.at ?? movement.at)),
  );
  const differences = bursts.map((burst, index) => {
    const known = confirmed.get(index);
    const all = (known ? [known] : movements).map(({ at }) => at - burst.at - rough);
    return all.filter((difference) => Math.abs(difference) < 2 * FAR);
  });
  const costs = CLOCK_TRIALS.map((trial) =>
    differences.reduce(
      (sum, near) => sum + Math.min(1, ...near.map((each) => misfit(each - trial))),
      misfit(trial) / 100,
    ),
  );
  return rough + (CLOCK_TRIALS[costs.indexOf(Math.min(...costs))] ?? 0);
}

/** Pairs times with movements, each at most once and in order, so that the total misfit is least. */
function align<Movement extends TimedMovement>(times: number[], movements: Movement[]) {
  const columns = movements.length + 1;
  const gains = new Float32Array((times.length + 1) * columns);
  const gain = (row: number, column: number) => gains[row * columns + column] ?? 0;
  times.forEach((time, row) =>
    movements.forEach(({ at }, column) => {
      const paired = gain(row, column) + 1 - misfit(at - time);
      gains[(row + 1) * columns + column + 1] = Math.max(
        paired,
        gain(row, column + 1),
        gain(row + 1, column),
      );
    }),
  );

  const pairs = new Map<number, Movement | undefined>();
  for (let row = times.length, column = movements.length; row > 0 && column > 0;) {
    if (gain(row, column) === gain(row, column - 1)) column--;
    else if (gain(row, column) === gain(row - 1, column)) row--;
    else pairs.set(--row, movements[--column]);
  }
  return pairs;
}

/** Ranked suggestions for each burst, which are in order of capture. A confirmed burst gets none. */
export function matchBursts<Movement extends TimedMovement>(
  bursts: Frame[],
  movements: Movement[],
  confirmed: Confirmations<Movement>,
) {
  const correctionMs = clockCorrection(bursts, movements, confirmed);
  const taken = new Set([...confirmed.values()].map(({ id }) => id));
  const free = movements.filter(({ id }) => !taken.has(id)).sort((a, b) => a.at - b.at);
  const times = bursts.map(({ at }, index) => (confirmed.has(index) ? Infinity : at + correctionMs));
  const pairs = align(times, free);

  const suggestions = times.map((time, index) => {
    const distance = (movement: Movement) =>
      movement === pairs.get(index) ? -1 : Math.abs(movement.at - time);
    return free
      .filter((movement) => distance(movement) <= SUGGESTION_WINDOW)
      .sort((a, b) => distance(a) - distance(b))
      .slice(0, MAX_SUGGESTIONS);
  });
  return { correctionMs, suggestions };
}
