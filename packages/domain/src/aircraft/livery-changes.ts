import { fold } from '../text/fold.ts';
import { daysAfter } from '../time/days-after.ts';
import type { Livery, LiveryInput } from './livery.ts';

export interface LiveryChange {
  outcome: 'added' | 'repainted' | 'changed' | 'unchanged';
  update?: History[number];
  add?: LiveryInput;
}

const dayBefore = (day: string) => daysAfter(day, -1).toISOString().slice(0, 10);

/** An aircraft's verified liveries. One with no first day counts from `wornFrom`. */
export type History = (Livery & { wornFrom?: string })[];

/** A new coat of paint ends the one before it, and an older one ends where the next began. */
export function repaint(history: History, livery: LiveryInput, today: string): LiveryChange {
  const same = history.find(
    ({ name, endsOn }) => fold(name) === fold(livery.name) && endsOn === livery.endsOn,
  );
  if (same) return merge(same, { ...livery, name: same.name });
  const worn = history.find(({ endsOn }) => !endsOn);
  if (!worn || livery.endsOn) return { outcome: 'added', add: livery };

  const startsOn = livery.startsOn ?? today;
  // The old one would never have been worn, so this corrects it.
  if (worn.startsOn === startsOn) return merge(worn, livery);
  const [next] = history
    .map((known) => known.startsOn ?? known.wornFrom ?? '')
    .filter((day) => day > startsOn)
    .sort();
  if (next) return { outcome: 'added', add: { ...livery, startsOn, endsOn: dayBefore(next) } };
  return {
    outcome: 'repainted',
    update: { ...worn, endsOn: dayBefore(startsOn) },
    add: { ...livery, startsOn },
  };
}

/** What a row leaves blank stays as it is. */
function merge(known: Livery, row: LiveryInput): LiveryChange {
  const given = Object.entries(row).filter(
    ([field, value]) => value !== null && value !== undefined && !(field === 'kind' && value === 'other'),
  );
  const isSame = given.every(([field, value]) => known[field as keyof Livery] === value);
  return isSame
    ? { outcome: 'unchanged' }
    : { outcome: 'changed', update: { ...known, ...Object.fromEntries(given) } };
}

/** What one row of a file does to an aircraft's history. Importing it again changes nothing. */
export function importedChange(history: History, row: LiveryInput, today: string): LiveryChange {
  const canBeSame = ({ name, startsOn, endsOn }: Livery) =>
    fold(name) === fold(row.name) &&
    (endsOn && row.endsOn ? endsOn === row.endsOn : true) &&
    (endsOn && row.startsOn ? row.startsOn <= endsOn : true) &&
    (startsOn && row.endsOn ? startsOn <= row.endsOn : true);
  const candidates = history.filter(canBeSame);
  const same = candidates.find(({ endsOn }) => endsOn === row.endsOn) ?? candidates[0];
  if (same) return merge(same, row);
  // With no dates, another name for the same aircraft is another wording, not a repaint.
  const worn = history.find(({ endsOn }) => !endsOn);
  return worn && !row.startsOn && !row.endsOn ? merge(worn, row) : repaint(history, row, today);
}
