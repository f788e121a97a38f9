/** A phone has the app's code and the last feed on board, so there is no wait to fill. */
export function giveFeedHeadStart() {}
