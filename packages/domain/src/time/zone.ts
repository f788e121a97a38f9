/** Germany, Austria and Switzerland keep the same time. Boards, schedules and "today" follow it. */
export const AIRPORT_ZONE = 'Europe/Berlin';
