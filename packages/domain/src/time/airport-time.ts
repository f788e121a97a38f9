import type { Language } from '../account/member.ts';
import { berlinDayAndTimeOf, berlinDayOf } from './berlin.ts';
import { DAY_MS } from './units.ts';
import { AIRPORT_ZONE } from './zone.ts';

const formatsOf = (language: Language) => {
  const format = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, { ...options, timeZone: AIRPORT_ZONE });
  return {
    // With a time, German writes the weekday's dot.
    weekday: format({ weekday: 'short', hour: '2-digit', minute: '2-digit' }),
    day: format({ day: 'numeric', month: 'short' }),
    whole: format({ weekday: 'short', day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' }),
    year: format({ day: 'numeric', month: 'short', year: 'numeric' }),
  };
};

const FORMATS = { de: formatsOf('de'), en: formatsOf('en') };

/** A time on the airport's clock, as on every board wherever the reader is, with its day unless that is today. */
export function airportTimeText(time: string, now: Date, language: Language) {
  const [date, today] = [new Date(time), berlinDayOf(now)];
  const { day, time: clock } = berlinDayAndTimeOf(date);
  if (day === today) return clock;
  const formats = FORMATS[language];
  if (Math.abs(Date.parse(day) - Date.parse(today)) <= 3 * DAY_MS)
    return formats.weekday.format(date).replace(',', '');
  return `${(day.slice(0, 4) === today.slice(0, 4) ? formats.day : formats.year).format(date)} ${clock}`;
}

/** With weekday and date, for a text that stays as it was written. */
export const airportDayAndTimeText = (time: string, language: Language) =>
  FORMATS[language].whole.format(new Date(time));
