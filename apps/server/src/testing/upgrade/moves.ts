import type { Contents, Move, Row } from './contents.ts';

function change(contents: Contents, table: string, to: (row: Row) => Row) {
  contents[table] = contents[table]?.map(to) ?? [];
}

/** These describe the schema, which its own test checks. */
const declarations: Move = (contents) => {
  delete contents['private.data_catalogue'];
  delete contents['private.reportables'];
};

/** A release may correct what it ships, but every code stays. */
const shippedLists: Move = (contents) => {
  change(contents, 'public.airports', ({ iata }) => ({ code: iata }));
  change(contents, 'public.runways', ({ airport }) => ({ airport }));
  change(contents, 'public.airlines', ({ icao }) => ({ icao }));
  change(contents, 'public.aircraft_types', ({ icao }) => ({ icao }));
};

/** They go to `auth.accounts`, and the test signs in with one. */
const passwords: Move = (contents) =>
  contents['auth.users']?.forEach((user) => delete user.encrypted_password);

/** Each public table now has a row of its own for this. */
const routesDue: Move = (contents) =>
  contents['public.scan_state']?.forEach((state) => delete state.routes_due_at);

/** They are read again, for the conditions of their fees. */
const placesDue: Move = (contents) =>
  contents['public.place_imports']?.forEach((state) => delete state.due_at);

/** What the migrations after each release do to its rows on purpose. Any other difference is a loss. */
export const MOVES_AFTER: Record<number, Move[]> = {
  1: [declarations, shippedLists, passwords, routesDue, placesDue],
};
