/** Highlights wherever they fly: the A380, the 747, the A340 and the outsize freighters. */
// prettier-ignore
export const RARE_TYPES = [
  'A388', 'B741', 'B742', 'B743', 'B744', 'B748', 'B74S', 'BLCF', 'A342', 'A343', 'A345', 'A346', 'A124', 'A337', 'A3ST',
];

/** A type or airline with at most one visit in the kept week, once enough is known of the airport to tell. */
export const SELDOM_SEEN = { movements: 2, amongMovements: 100, afterDays: 2 };
