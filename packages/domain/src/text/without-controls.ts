/** A lone carriage return or another control character would end a line in some calendars, and XML allows none. */
export const withoutControls = (words: string) =>
  words.replace(/\r\n?/g, '\n').replace(/(?![\n\t])[\p{Cc}\uFFFE\uFFFF]/gu, ' ');
