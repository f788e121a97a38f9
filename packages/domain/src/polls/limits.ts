export const MIN_OPTIONS = 2;
export const MAX_OPTIONS = 6;
export const MAX_POLL_DAYS = 90;
