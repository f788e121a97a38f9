import { HOUR_MS } from '../../time/units.ts';
import { advise, type Airfield } from './advise.ts';
import type { Stint } from './day-plan.ts';
import { likelyRunways } from './runway.ts';

/** Between them, these bring out each direction in which an airport lands. Westerlies are the most common. */
const USUAL_WINDS = [270, 90, 180, 360].map((direction) => ({ direction, knots: 12 }));

type Choice = Omit<Stint, 'from' | 'to'>;

/** The likely runways with their best spot or, where they cannot be told, each possible direction that has a spot. */
function choicesAt(airfield: Airfield, at: Date): Choice[] {
  const { runway, weather, spots, litSide } = advise(airfield, 'arr', at);
  const known = { basis: runway.basis, weather, litSide: null };
  const spotless = { ...known, best: null, litSide };
  if (runway.names.length > 0)
    return [{ ...(spots[0] ? { ...known, best: spots[0] } : spotless), runways: runway.names, likely: true }];

  const byMainRunway = new Map<string | undefined, Choice[]>();
  for (const wind of USUAL_WINDS) {
    const { names } = likelyRunways({ ...airfield, wind, direction: 'arr', at });
    if (byMainRunway.has(names[0])) continue;
    const observed = { wind, overcast: weather?.overcast ?? false, at: at.toISOString() };
    const supposed = { ...airfield, weather: { observed, forecast: [], simulated: false } };
    const [best] = advise(supposed, 'arr', at).spots;
    byMainRunway.set(names[0], best ? [{ ...known, runways: names, likely: false, best }] : []);
  }
  const choices = [...byMainRunway.values()].flat();
  return choices.length > 0 || !litSide ? choices : [{ ...spotless, runways: [], likely: false }];
}

const keyOf = ({ runways, likely, weather, best, litSide }: Choice) =>
  JSON.stringify([runways, likely && weather?.wind, best?.spot.id, best?.light, litSide]);

/** Judges each clock hour between two times by its middle, and joins those that come out the same. */
export function stintsBetween(airfield: Airfield, start: number, end: number) {
  const stints: Stint[] = [];
  while (start < end) {
    const next = Math.min(end, (Math.floor(start / HOUR_MS) + 1) * HOUR_MS);
    const [from, to] = [new Date(start).toISOString(), new Date(next).toISOString()];
    for (const choice of choicesAt(airfield, new Date((start + next) / 2))) {
      const running = stints.find((stint) => stint.to === from && keyOf(stint) === keyOf(choice));
      if (running) running.to = to;
      else stints.push({ ...choice, from, to });
    }
    start = next;
  }
  return stints;
}
