interface Night {
  nightMode: boolean;
  nightStart: string;
  nightEnd: string;
}

/** Whether night mode holds at a time such as "23:10" on the member's clock. Its twin is `recipients.asleep` in SQL. */
export function isNight({ nightMode, nightStart, nightEnd }: Night, time: string) {
  const [hasBegun, stillLasts] = [time >= nightStart, time < nightEnd];
  return nightMode && (nightStart < nightEnd ? hasBegun && stillLasts : hasBegun || stillLasts);
}
