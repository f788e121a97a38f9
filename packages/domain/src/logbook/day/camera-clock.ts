import { TZDate } from '@date-fns/tz';
import { onDeviceClock } from '../../capture/capture.ts';
import { AIRPORT_ZONE } from '../../time/zone.ts';

/** In the region's one zone. A camera that is set to another is a wrong clock, which a confirmation corrects. */
export function instantOf(wallClock: string) {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0, second = 0] = wallClock.split(/\D/).map(Number);
  return new TZDate(year, month - 1, day, hour, minute, second, AIRPORT_ZONE).getTime();
}

export const wallClockOf = (instant: number) =>
  onDeviceClock(new TZDate(instant, AIRPORT_ZONE)).takenAt ?? '';
