import { foldBoard } from './fold-board.ts';
import {
  isOnlyTip,
  isTakenBack,
  numbersOf,
  type BoardRow,
  type KnownMovement,
  type Movement,
} from './movement.ts';
import { costOfPairing, shareNumber, wasGuessAt } from './same-movement.ts';
import { newMovement, updateMovement } from './update-movement.ts';

export interface Reconciliation {
  added: Movement[];
  changed: KnownMovement[];
  /** Movements that were taken for two until this board tied them together. */
  merged: { id: string; into: string }[];
}

/** Only movements that share one of these keys can be the same, which keeps the pairing linear. */
function keysOf(movement: Movement | BoardRow, byLeg: boolean, byType: boolean) {
  const side = `${movement.airport} ${movement.direction}`;
  const { scheduledAt, registrationKey, callsign, farAirport, airlineIcao } = movement;
  const leg = byLeg && farAirport && airlineIcao && `${airlineIcao} ${farAirport}`;
  const types = byType ? [movement.typeIcao, movement.typeFamily] : [];
  return [scheduledAt, registrationKey, callsign, leg, ...types, ...numbersOf(movement)]
    .filter(Boolean)
    .map((key) => `${side} ${key}`);
}

/** For each row, the known movements that it could be. */
function candidatesFor(rows: BoardRow[], known: KnownMovement[]) {
  // Many flights share a leg, so it is a key only where one side is inferred and may have nothing else.
  const isInferred = rows.some(({ inferred }) => inferred);
  const index = new Map<string, KnownMovement[]>();
  for (const movement of known) {
    for (const key of keysOf(movement, isInferred || movement.inferred, isOnlyTip(movement))) {
      const holders = index.get(key);
      if (holders) holders.push(movement);
      else index.set(key, [movement]);
    }
  }
  const byRow = new Map<BoardRow, KnownMovement[]>();
  for (const row of rows) {
    const candidates = new Set<KnownMovement>();
    for (const key of keysOf(row, true, true))
      index.get(key)?.forEach((movement) => candidates.add(movement));
    byRow.set(row, [...candidates]);
  }
  return (row: BoardRow) => byRow.get(row) ?? [];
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
  const candidatesOf = candidatesFor(rows, known);
  const pairings: { row: BoardRow; movement: KnownMovement; cost: number }[] = [];
  for (const row of rows) {
    for (const movement of candidatesOf(row)) {
      const cost = costOfPairing(movement, row);
      if (cost !== null) pairings.push({ row, movement, cost });
    }
  }
  pairings.sort((a, b) => a.cost - b.cost);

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
    if (!update || updates.has(movement)) continue;
    if (isPartOf(movement, update) || wasGuessAt(movement, update)) merged.set(movement.id, update.id);
  }

  return {
    added: rows.filter((row) => !isAccountedFor(row) && !isTakenBack(row)).map(newMovement),
    changed: [...updates].filter(([before, after]) => !isEqual(before, after)).map(([, after]) => after),
    merged: [...merged].map(([id, into]) => ({ id, into })),
  };
}
