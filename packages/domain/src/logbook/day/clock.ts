import { HOUR_MS, MINUTE_MS } from '../../time/units.ts';
import { median } from './bursts.ts';
import { fitOf, TIMETABLE, type TimedMovement, type Timing } from './timing.ts';

/** A burst by the camera's clock. Where its aircraft is known, `flights` are that one's movements. */
export interface Witness {
  at: number;
  flights: TimedMovement[];
}

interface Day {
  witnesses: Witness[];
  movements: TimedMovement[];
  timing: Timing;
  now: number;
}

/** What a clock that nobody sets runs up in a few years. */
const DRIFT_MS = 20 * MINUTE_MS;
const ZONES = Array.from({ length: 25 }, (_, hour) => (hour - 12) * HOUR_MS);
/** In minutes after the listed time. */
const ON_THE_RUNWAY = { reported: [-2.5, 2.5], timetable: [-15, 45] } as const;
/** An aircraft that moves just then is this much likelier to be the one on the runway than one that stands about. */
const WITNESS_GAIN = Math.log(50);
const RIGHT_CLOCK_GAIN = Math.log(10);
const FINE_STEPS = Array.from({ length: 17 }, (_, step) => ((step - 8) / 8) * MINUTE_MS);

/** The movement that each witness shows on the runway if the clock is off by that much. */
function flightsAt({ witnesses, timing }: Day, correctionMs: number) {
  const [earliest, latest] = ON_THE_RUNWAY[timing === TIMETABLE ? 'timetable' : 'reported'];
  return witnesses.map(({ at, flights }) =>
    flights.find((flight) => {
      const late = (at + correctionMs - flight.at) / MINUTE_MS;
      return late >= earliest && late <= latest;
    }),
  );
}

const agreeing = (day: Day, correctionMs: number) =>
  new Set(flightsAt(day, correctionMs).filter(Boolean)).size;
const errorsOf = ({ at, flights }: Witness) => flights.map((flight) => flight.at - at);
const isPast = ({ witnesses, now }: Day, correctionMs: number) =>
  (witnesses.at(-1)?.at ?? 0) + correctionMs <= now + 5 * MINUTE_MS;

/** Any one aircraft may have been parked, hours from its flight. So the larger an error, the more must agree on it. */
function witnessesNeeded(errorMs: number) {
  if (Math.abs(errorMs) <= DRIFT_MS) return 1;
  return Math.abs(Math.abs(errorMs) - HOUR_MS) <= DRIFT_MS / 2 ? 2 : 3;
}

function credibleCorrections(day: Day, startMs: number) {
  const known = new Set(day.witnesses.flatMap(({ flights }) => flights[0] ?? [])).size;
  // Delays hide an error of minutes, so a timetable only shows one of whole hours.
  const options = day.timing === TIMETABLE ? ZONES : day.witnesses.flatMap(errorsOf);
  return options
    .map((correctionMs) => ({ correctionMs, count: agreeing(day, correctionMs) }))
    .filter(({ correctionMs, count }) => {
      const needed = day.timing === TIMETABLE ? 3 : witnessesNeeded(correctionMs - startMs);
      return count >= Math.max(needed, known / 2) && isPast(day, correctionMs);
    })
    .sort((a, b) => b.count - a.count)
    .map(({ correctionMs }) => correctionMs);
}

const bestOf = (options: number[], score: (option: number) => number) =>
  options.map((option) => ({ option, value: score(option) })).reduce((a, b) => (b.value > a.value ? b : a))
    .option;

function correctionOf(day: Day, startMs: number) {
  const options = [startMs, ...credibleCorrections(day, startMs).slice(0, 8)];
  if (day.timing === TIMETABLE) return bestOf(options, (option) => agreeing(day, option));

  function fit(correctionMs: number) {
    const flights = flightsAt(day, correctionMs);
    const moments = day.witnesses.map(({ at }, index) => ({
      at: at + correctionMs,
      movement: flights[index],
    }));
    return fitOf(moments, day.movements) + WITNESS_GAIN * agreeing(day, correctionMs);
  }
  const rough = bestOf(options, (option) => fit(option) + (option === startMs ? RIGHT_CLOCK_GAIN : 0));
  const errors = flightsAt(day, rough).flatMap((flight, index) =>
    flight ? flight.at - (day.witnesses[index]?.at ?? 0) : [],
  );
  if (errors.length === 0) return rough;
  return bestOf(
    FINE_STEPS.map((step) => median(errors) + step),
    fit,
  );
}

/**
 * What the first witness would mean for the clock if it was on the runway after all, which only the member can know.
 * The correction is null where that flight is yet to come.
 */
function doubtOf(day: Day) {
  const burst = day.witnesses.findIndex(({ flights }) => flights.length > 0);
  const witness = day.witnesses[burst];
  const errors = (witness ? errorsOf(witness) : [])
    .map((error) => (day.timing === TIMETABLE ? Math.round(error / HOUR_MS + 0.3) * HOUR_MS : error))
    .filter((error) => Math.abs(error) > DRIFT_MS)
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  return errors.length === 0
    ? null
    : { burst, correctionMs: errors.find((error) => isPast(day, error)) ?? null };
}

/**
 * What to add to the camera's times. `startMs` is what the member has said of it.
 * `isChecked` says that an aircraft bears it out.
 */
export function checkClock(day: Day, startMs: number) {
  const correctionMs = correctionOf(day, startMs);
  const isChecked = agreeing(day, correctionMs) > 0;
  return { correctionMs, isChecked, doubt: isChecked ? null : doubtOf(day) };
}

export type Clock = ReturnType<typeof checkClock>;
