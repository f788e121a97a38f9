import { entryInput } from '@spotter/domain/logbook/entry';
import { isFutureDay } from '@spotter/domain/time/future-day';

/** The server refuses a future day too, but a line may wait for hours before it hears of it. */
export const entryForm = entryInput.extend({
  day: entryInput.shape.day.refine((day) => !isFutureDay(day, Date.now()), {
    params: { code: 'future_day' },
  }),
});
