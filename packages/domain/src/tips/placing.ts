import { toBoardRows } from '../sightings/board-row.ts';
import { isOnlyTip, isTakenBack, type BoardRow, type KnownMovement } from '../sightings/movement.ts';
import { costOfPairing } from '../sightings/same-movement.ts';
import { newMovement, updateMovement } from '../sightings/update-movement.ts';
import type { TipInput } from './tip.ts';

export const TIP_SOURCE = 'tip';

export type Tipped = Omit<TipInput, 'body' | 'bodyPublic'> & { confirmations: number; held: boolean };

export function rowOfTip({
  airport,
  direction,
  expectedAt,
  registration,
  type,
  airline,
  confirmations,
  held,
}: Tipped) {
  const record = { airport, direction, scheduledAt: expectedAt, registration, type, airlineIcao: airline };
  const reason = { kind: 'tip' as const, confirmations, ...(held && { held }) };
  return toBoardRows([{ ...record, certainty: 'tip', reason }], TIP_SOURCE)[0] as BoardRow;
}

/** The known movement that a tip is about. A guess that was taken back is none, or it would swallow the tip. */
export function movementOf(row: BoardRow, known: KnownMovement[]) {
  const fitting = known.flatMap((movement) => {
    const cost = isTakenBack(movement) && !isOnlyTip(movement) ? null : costOfPairing(movement, row);
    return cost === null ? [] : [{ movement, cost }];
  });
  return fitting.sort((a, b) => a.cost - b.cost)[0]?.movement;
}

/** A movement as it is with the best of the tips that stand for it, or with none left. A source's word is kept. */
export function withTip(movement: KnownMovement, tip: Tipped | undefined, now: Date): KnownMovement {
  if (isOnlyTip(movement))
    return tip ? { ...newMovement(rowOfTip(tip)), id: movement.id } : { ...movement, status: 'cancelled' };
  // A held tip silences its movement, which it must not do to a timetable's flight.
  if (tip?.registration && !tip.held) return updateMovement(movement, rowOfTip(tip), now);
  if (movement.certainty !== 'tip') return movement;
  return { ...movement, registration: null, registrationKey: null, certainty: 'confirmed', reason: null };
}
