import { foldBoard } from './fold-board.ts';
import { numbersOf, type BoardRow, type KnownMovement, type Movement } from './movement.ts';
import { costOfPairing, shareNumber } from './same-movement.ts';
import { newMovement, updateMovement } from './update-movement.ts';

export interface Reconciliation {
  added: Movement[];
  changed: KnownMovement[];
  /** Movements that were taken for two until this board tied them together. */
  merged: { id: string; into: string }[];
}

/** Only movements that share one of these keys can be the same, which keeps the pairing linear. */
function keysOf(movement: Movement | BoardRow) {
  const side = `${movement.airport} ${movement.direction}`;
  const { scheduledAt, registrationKey, callsign, farAirport, airlineIcao } = movement;
  const leg = farAirport && airlineIcao && `${airlineIcao} ${farAirport}`;
  return [scheduledAt, registrationKey, callsign, leg, ...numbersOf(movement)].flatMap((key) =>
    key ? [`${side} ${key}`] : [],
  );
}

function indexOf(known: KnownMovement[]) {
  const index = new Map<string, KnownMovement[]>();
  for (const movement of known) {
    for (const key of keysOf(movement)) {
      const holders = index.get(key);
      if (holders) holders.push(movement);
      else index.set(key, [movement]);
    }
  }
  return (row: BoardRow) => [...new Set(keysOf(row).flatMap((key) => index.get(key) ?? []))];
}

/** Whether something left over at the same time is only another face of an updated movement. */
function isPartOf(leftover: Movement | BoardRow, movement: Movement) {
  if (leftover.scheduledAt !== movement.scheduledAt) return false;
  if (leftover.registrationKey) return leftover.registrationKey === movement.registrationKey;
  return shareNumber(leftover, movement);
}

const isEqual = (a: KnownMovement, b: KnownMovement) =>
  (Object.keys(b) as (keyof KnownMovement)[]).every(
    (field) => a[field] === b[field] || JSON.stringify(a[field]) === JSON.stringify(b[field]),
  );

/** Lays one source's board over what is known. A known movement that the board does not name is left as it is. */
export function reconcile(known: KnownMovement[], board: BoardRow[], now: Date): Reconciliation {
  const rows = foldBoard(board);
  const candidatesOf = indexOf(known);
  const pairings = rows
    .flatMap((row) =>
      candidatesOf(row).flatMap((movement) => {
        const cost = costOfPairing(movement, row);
        return cost === null ? [] : [{ row, movement, cost }];
      }),
    )
    .sort((a, b) => a.cost - b.cost);

  // One row to one movement, so two rows with one number stay two.
  const updates = new Map<KnownMovement, KnownMovement>();
  const updateByRow = new Map<BoardRow, KnownMovement>();
  const isAccountedFor = (row: BoardRow) =>
    updateByRow.has(row) ||
    candidatesOf(row).some((movement) => {
      const update = updates.get(movement);
      return update !== undefined && isPartOf(row, update);
    });

  for (const { row, movement } of pairings) {
    if (updates.has(movement) || isAccountedFor(row)) continue;
    const update = updateMovement(movement, row, now);
    updates.set(movement, update);
    updateByRow.set(row, update);
  }

  const merged = new Map<string, string>();
  for (const { row, movement } of pairings) {
    const update = updateByRow.get(row);
    if (update && !updates.has(movement) && isPartOf(movement, update)) merged.set(movement.id, update.id);
  }

  return {
    added: rows.filter((row) => !isAccountedFor(row)).map(newMovement),
    changed: [...updates].filter(([before, after]) => !isEqual(before, after)).map(([, after]) => after),
    merged: [...merged].map(([id, into]) => ({ id, into })),
  };
}
