const FLIGHT_NUMBER = /^([A-Z]{3}|[A-Z][A-Z0-9]|[0-9][A-Z])0*(\d{1,4}[A-Z]{0,3})$/;

/** `lh 0401` is `LH401`. Null when the text is not a flight number or callsign. */
export function parseFlightNumber(text: string) {
  const [, airline, number] = FLIGHT_NUMBER.exec(text.replace(/[\s-]/g, '').toUpperCase()) ?? [];
  return airline && number ? { airline, number, text: airline + number } : null;
}

/** The spelling by which two boards are compared. An unusual number is kept; a placeholder such as `-` is not. */
export function normalizeFlightNumber(text: string | null | undefined) {
  if (!text || !/\d/.test(text)) return null;
  return parseFlightNumber(text)?.text ?? text.replace(/\s/g, '').toUpperCase();
}
