import { ApiError } from '@spotter/domain/api/errors';
import { isFutureDay } from '@spotter/domain/time/future-day';

/** For what a member says they have seen. Takes days and wall-clock times. */
export function refuseFutureDays(days: (string | undefined)[], now: Date) {
  const future = days.find((day) => day && isFutureDay(day, now));
  if (future) throw new ApiError('future_day', `${future} lies in the future.`);
}
