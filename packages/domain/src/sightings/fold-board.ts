import { entryOf } from '../lists/entry-of.ts';
import { numbersOf, type BoardRow } from './movement.ts';

const slotOf = (row: BoardRow) => `${row.airport} ${row.direction} ${row.scheduledAt}`;
const legOf = (row: BoardRow) => `${slotOf(row)} to ${row.farAirport}`;

function identitiesOf(row: BoardRow) {
  const slot = slotOf(row);
  const numbers = numbersOf(row).map((number) => `${slot} number ${number}`);
  return row.registrationKey ? [...numbers, `${slot} aircraft ${row.registrationKey}`] : numbers;
}

const PRECEDENCE = { operator: 0, unmarked: 1, codeshare: 2 };
const precedenceOf = (row: BoardRow) => PRECEDENCE[row.role ?? 'unmarked'];

/** The winner gives times and status. The others only add what it leaves blank. */
function combine(rows: BoardRow[]): BoardRow {
  const ranked = [...rows].sort((a, b) => precedenceOf(a) - precedenceOf(b));
  const winner = ranked[0] as BoardRow;
  if (ranked.length === 1) return winner;
  const firstWith = (...fields: (keyof BoardRow)[]) =>
    ranked.find((row) => fields.some((field) => row[field])) ?? winner;
  const { flightNo } = firstWith('flightNo');
  const { registration, registrationKey } = firstWith('registrationKey');
  const { typeIcao, typeFamily, typeName } = firstWith('typeIcao', 'typeName');
  const { airlineIcao, airlineName } = firstWith('airlineIcao', 'airlineName');
  const { farAirport, farAirportName } = firstWith('farAirport', 'farAirportName');
  return {
    ...winner,
    flightNo,
    codeshares: [...new Set(ranked.flatMap(numbersOf))].filter((number) => number !== flightNo).sort(),
    callsign: firstWith('callsign').callsign,
    registration,
    registrationKey,
    typeIcao,
    typeFamily,
    typeName,
    airlineIcao,
    airlineName,
    farAirport,
    farAirportName,
  };
}

/** Makes one row of each movement's codeshares and repeats, in the order in which the movements first appear. */
export function foldBoard(rows: BoardRow[]): BoardRow[] {
  const parents = rows.map((_, index) => index);
  const rootOf = (index: number) => {
    let root = index;
    while (parents[root] !== root) root = parents[root] = parents[parents[root] as number] as number;
    return root;
  };
  const join = (a: number, b: number) => {
    parents[rootOf(a)] = rootOf(b);
  };

  const holders = new Map<string, number>();
  const operators = new Map<string, number[]>();
  rows.forEach((row, index) => {
    for (const identity of identitiesOf(row)) {
      join(index, holders.get(identity) ?? index);
      holders.set(identity, index);
    }
    if (row.role === 'operator' && row.farAirport) {
      entryOf(operators, legOf(row), () => []).push(index);
    }
  });
  // A marked codeshare often has no registration to tie it to its operator, but has the same leg and time.
  rows.forEach((row, index) => {
    if (row.role !== 'codeshare' || row.registrationKey) return;
    const [operator, another] = operators.get(legOf(row)) ?? [];
    if (operator !== undefined && another === undefined) join(index, operator);
  });

  const groups = new Map<number, BoardRow[]>();
  rows.forEach((row, index) => {
    const group = groups.get(rootOf(index));
    if (group) group.push(row);
    else groups.set(rootOf(index), [row]);
  });
  return [...groups.values()].map(combine);
}
