export interface Clock {
  now(): Date;
}

export interface MovableClock extends Clock {
  set(time: Date | string): void;
  advance(span: { hours?: number; minutes?: number; seconds?: number }): void;
}

export const systemClock: Clock = { now: () => new Date() };

/** For tests and replays. It stands still between moves unless it is `running`. */
export function movableClock(start: Date | string, { running = false } = {}): MovableClock {
  const elapsed = () => (running ? Date.now() : 0);
  let offset = new Date(start).getTime() - elapsed();
  return {
    now: () => new Date(offset + elapsed()),
    set(time) {
      offset = new Date(time).getTime() - elapsed();
    },
    advance({ hours = 0, minutes = 0, seconds = 0 }) {
      offset += ((hours * 60 + minutes) * 60 + seconds) * 1000;
    },
  };
}
