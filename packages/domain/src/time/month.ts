/** Months are `2027-05` and days `2027-05-22`. They are calendar values, so all arithmetic is in UTC. */
const firstOf = (month: string) => new Date(`${month}-01T00:00:00Z`);

export function monthAfter(month: string, months: number) {
  const first = firstOf(month);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

/** The month's weeks, Monday first, with null where a day belongs to another month. */
export function weeksOf(month: string) {
  const before = (firstOf(month).getUTCDay() + 6) % 7;
  const length = new Date(firstOf(monthAfter(month, 1)).getTime() - 1).getUTCDate();
  const dayAt = (place: number) =>
    place < before || place >= before + length
      ? null
      : `${month}-${String(place - before + 1).padStart(2, '0')}`;
  return Array.from({ length: Math.ceil((before + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => dayAt(7 * week + weekday)),
  );
}
