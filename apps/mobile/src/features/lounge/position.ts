import type { Show } from '@spotter/domain/lounge/endpoints';

/** The show repeats on the wall clock, so that everyone in the lounge hears the same. */
export const positionMs = ({ durationMs }: Show, now = Date.now()) => now % durationMs;
