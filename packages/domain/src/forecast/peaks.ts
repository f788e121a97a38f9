import { MINUTE_MS } from '../time/units.ts';
import { TOLERANCE_MS } from './outcome.ts';

const STEP_MS = 5 * MINUTE_MS;
/** The standard deviation of a time about its precedent's. */
const NOISE_MS = 15 * MINUTE_MS;
/** Two peaks any closer are one movement. */
const APART_MS = 75 * MINUTE_MS;
const REACH = APART_MS / STEP_MS;

/** Close to the normal distribution's cumulative function. */
const below = (gap: number) => 1 / (1 + Math.exp((-1.7 * gap) / NOISE_MS));

/** For each distance in steps, the chance that a movement expected so far away still falls within the tolerance. */
const HIT = Array.from({ length: 2 * REACH + 1 }, (_, index) => {
  const gap = (index - REACH) * STEP_MS;
  return below(TOLERANCE_MS - gap) - below(-TOLERANCE_MS - gap);
});

interface Possible {
  time: number;
  chance: number;
}

function highest(possible: Possible[]) {
  const bySteps = new Map<number, number>();
  for (const { time, chance } of possible) {
    const step = Math.round(time / STEP_MS);
    bySteps.set(step, (bySteps.get(step) ?? 0) + chance);
  }
  const first = Math.min(...bySteps.keys()) - REACH;
  const sums = new Float64Array(Math.max(...bySteps.keys()) + REACH - first + 1);
  for (const [step, chance] of bySteps)
    for (let at = 0; at < HIT.length; at++)
      (sums[step - first - REACH + at] as number) += chance * (HIT[at] as number);
  let best = 0;
  for (let at = 1; at < sums.length; at++) if ((sums[at] as number) > (sums[best] as number)) best = at;
  return { time: (first + best) * STEP_MS, chance: Math.min(1, sums[best] as number) };
}

/**
 * The times at which one of many possible movements most likely happens. Often we cannot tell which flight an aircraft
 * will take, but all of them leave, or are back, at about the same time.
 */
export function peaksOf<Each extends Possible>(possible: Each[], leastChance: number) {
  const peaks: (Possible & { members: Each[] })[] = [];
  let rest = possible;
  while (rest.reduce((sum, { chance }) => sum + chance, 0) >= leastChance) {
    const { time, chance } = highest(rest);
    if (chance < leastChance) break;
    peaks.push({ time, chance, members: rest.filter((each) => Math.abs(each.time - time) <= TOLERANCE_MS) });
    rest = rest.filter((each) => Math.abs(each.time - time) > APART_MS);
  }
  return peaks;
}
