/** Milliseconds since 1970 as an ISO string in UTC. */
export const iso = (time: number) => new Date(Math.round(time)).toISOString();
