/** Worth a look wherever they are not at home: the A380, the 747, the A340 and the outsize freighters. */
// prettier-ignore
export const RARE_TYPES = [
  'A388', 'B741', 'B742', 'B743', 'B744', 'B748', 'B74S', 'BLCF', 'A342', 'A343', 'A345', 'A346', 'A124', 'A337', 'A3ST',
];

/** An aircraft, or an airline's type, that moved at the airport on this many of the days before. */
export const REGULAR = { days: 3, ofDays: 6 };

/** A type or airline with at most one visit a fortnight, once enough of the airport's ordinary traffic is known. */
export const SELDOM_SEEN = { perDays: 14, withinDays: 28, amongMovements: 100, afterDays: 2 };

/** Before an airport has been observed for this long, most of what comes would be a first visit. */
export const FIRST_VISIT_AFTER_DAYS = 90;

/** A shorter absence is not worth a mention. */
export const LONG_ABSENCE_DAYS = 14;
