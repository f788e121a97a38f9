import type { RowProblem } from '../table/problem.ts';

export const LOGBOOK_PROBLEMS = {
  registrationMissing: 'The registration is missing.',
  registration: '"{{value}}" is not a registration.',
  registrations: '"{{value}}" names several aircraft. The first was logged, and the others are in its note.',
  dateMissing: 'The date is missing.',
  date: '"{{value}}" is not a date.',
  dateFar: 'The date "{{value}}" lies in the future.',
  time: '"{{value}}" is not a time of day and was left out.',
  airport: '"{{value}}" is no known airport. It is kept as the name of the place.',
  airportOpen:
    '"{{value}}" can mean several airports. It is kept as the name of the place; a code would be clear.',
  location: '"{{value}}" is not a position and was left out.',
  shortened: '"{{value}}…" is too long and was shortened.',
  columns: 'An entry keeps 40 other columns. Those from "{{value}}" on were left out.',
  overflow: 'The row has more cells than the header. Check that it was read right.',
  sheet: 'This sheet has no columns for registration and date.',
};

export type LogbookProblem = RowProblem<keyof typeof LOGBOOK_PROBLEMS>;
