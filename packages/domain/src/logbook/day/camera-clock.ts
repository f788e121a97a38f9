import { TZDate } from '@date-fns/tz';
import { onDeviceClock } from '../../capture/capture.ts';
import { AIRPORT_ZONE } from '../../time/zone.ts';

/** Movements are known only within the region, which has one time zone. */
/** A camera that is set to another zone is just a wrong clock, which the first confirmation corrects. */
export function instantOf(wallClock: string) {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0, second = 0] = wallClock.split(/\D/).map(Number);
  return new TZDate(year, month - 1, day, hour, minute, second, AIRPORT_ZONE).getTime();
}

export const wallClockOf = (instant: number) =>
  onDeviceClock(new TZDate(instant, AIRPORT_ZONE)).takenAt ?? '';
