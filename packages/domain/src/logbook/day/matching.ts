import { MINUTE_MS } from '../../time/units.ts';
import { sumPairings, weighPairings, type Candidates } from './alignment.ts';
import { median, type Frame } from './bursts.ts';

export interface TimedMovement {
  id: string;
  direction: 'arr' | 'dep';
  /** The best known time of landing or take-off, in milliseconds. */
  at: number;
}

/** The movement that the member has confirmed for a burst, by the burst's index. */
export type Confirmations<Movement> = ReadonlyMap<number, Movement>;

/** How a source's times relate to what happens on the runway. All in minutes. */
interface Timing {
  /** The density of a photo that is taken `late` after the listed time, which `ahead` other flights share. */
  density(late: number, ahead: number): number;
  latest: number;
  /** How late a confirmed photo may have been, which is what remains open of the camera's clock. */
  trials: number[];
}

const SPREAD = 0.5;
const EARLIEST = -4 * SPREAD;
const MEAN_WAIT = 4;
/** Photos a minute of aircraft that no board lists. */
const STRAYS = 0.01;
const SUGGESTION_WINDOW_MS = 20 * MINUTE_MS;
const MAX_SUGGESTIONS = 5;

const steps = (from: number, to: number, step: number) =>
  Array.from({ length: 1 + (to - from) / step }, (_, index) => from + index * step);
const bell = (minutes: number) => Math.exp(-((minutes / SPREAD) ** 2) / 2);
const BELL_AREA = SPREAD * Math.sqrt(2 * Math.PI);

const REPORTED: Timing = {
  density: (late) => bell(late) / BELL_AREA,
  latest: -EARLIEST,
  trials: steps(-1, 1, 1 / 8),
};
/** Flights that share a time leave one by one, never early and often late. */
const TIMETABLE: Timing = {
  density(late, ahead) {
    const waited = late - ahead;
    return (waited < 0 ? bell(waited) : Math.exp(-waited / MEAN_WAIT)) / (MEAN_WAIT + BELL_AREA / 2);
  },
  latest: 30,
  trials: steps(0, 20, 1),
};

/** The likeliest kind of times and error of the camera's clock, judged by all bursts together. */
function bestFit(bursts: Frame[], times: number[], confirmed: Confirmations<TimedMovement>) {
  const ahead = times.map((at, index) => index - times.indexOf(at));

  function fit(timing: Timing, correctionMs: number) {
    let [from, to] = [0, 0];
    const candidates = bursts.map((burst, index): Candidates => {
      const lateFor = (at = Infinity) => (burst.at + correctionMs - at) / MINUTE_MS;
      while (lateFor(times[from]) > timing.latest) from++;
      while (lateFor(times[to]) > EARLIEST) to++;
      const known = confirmed.get(index);
      const oddsOf = (at: number, step: number) =>
        known && known.at !== at ? 0 : timing.density(lateFor(at), ahead[from + step] ?? 0) / STRAYS;
      return { from, odds: times.slice(from, to).map(oddsOf) };
    });
    return { correctionMs, candidates, logOdds: sumPairings(candidates).logOdds };
  }

  const rough = median([...confirmed].map(([index, { at }]) => at - (bursts[index]?.at ?? at)));
  return [REPORTED, TIMETABLE]
    .flatMap((timing) =>
      (confirmed.size > 0 ? timing.trials : [0]).map((late) => fit(timing, rough + late * MINUTE_MS)),
    )
    .reduce((best, each) => (each.logOdds > best.logOdds ? each : best));
}

/** Ranked suggestions for each burst, which are in order of capture. A confirmed burst gets none. */
export function matchBursts<Movement extends TimedMovement>(
  bursts: Frame[],
  movements: Movement[],
  confirmed: Confirmations<Movement>,
) {
  const times = movements.map(({ at }) => at).sort((a, b) => a - b);
  const { correctionMs, candidates } = bestFit(bursts, times, confirmed);
  const known = [...confirmed.values()];
  const taken = new Set(known.map(({ id }) => id));
  const free = movements.filter(({ id }) => !taken.has(id));
  // From one spot, a spotter mostly sees either landings or take-offs.
  const landings = known.filter(({ direction }) => direction === 'arr').length;
  const habit = { arr: 1 + landings, dep: 1 + known.length - landings };

  const suggestions = weighPairings(candidates).map(({ from, odds }, index) => {
    if (confirmed.has(index)) return [];
    const distance = ({ at }: Movement) => Math.abs((bursts[index]?.at ?? 0) + correctionMs - at);
    const near = free.filter((movement) => distance(movement) <= SUGGESTION_WINDOW_MS);
    // Nothing tells which of the flights with one time went first, so they share its odds.
    const oddsOf = ({ at, direction }: Movement) =>
      (habit[direction] * odds.reduce((sum, each, step) => sum + (times[from + step] === at ? each : 0), 0)) /
      near.filter((other) => other.at === at).length;
    return near
      .map((movement) => ({ movement, odds: oddsOf(movement) }))
      .sort((a, b) => b.odds - a.odds || distance(a.movement) - distance(b.movement))
      .slice(0, MAX_SUGGESTIONS)
      .map(({ movement }) => movement);
  });
  return { correctionMs, suggestions };
}
