import type { Language } from '@spotter/domain/account/member';
import { cityName } from '@spotter/domain/aircraft/city-names';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@spotter/domain/time/units';
import { addTexts, i18n, useLanguage } from './texts';

/** An instant, or a calendar day as `2027-05-22`. */
type Moment = string | number | Date;

const LOCALES = { de: 'de-DE', en: 'en-GB' };

addTexts('format', {
  de: {
    now: 'gerade eben',
    past: 'vor {{span}}',
    future: 'in {{span}}',
    minutes: '{{count}} Min.',
    hours: '{{count}} Std.',
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tagen',
  },
  en: {
    now: 'just now',
    past: '{{span}} ago',
    future: 'in {{span}}',
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
  },
});

// A bare day would be read as midnight UTC, which is the day before in the west.
const dateOf = (moment: Moment) =>
  new Date(typeof moment === 'string' && moment.length === 10 ? `${moment}T12:00` : moment);

const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];

function createFormats(language: Language) {
  const locale = LOCALES[language];
  const t = i18n.getFixedT(language, 'format');

  function dateFormat(options: Intl.DateTimeFormatOptions) {
    const byZone = new Map<string | undefined, Intl.DateTimeFormat>();
    return (moment: Moment, timeZone?: string) => {
      const format = byZone.get(timeZone) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone });
      byZone.set(timeZone, format);
      return format.format(dateOf(moment));
    };
  }

  const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  const date = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const time = dateFormat(clock);
  const year = dateFormat({ year: 'numeric' });
  const weekday = dateFormat({ weekday: 'short' });

  function namingOtherYears(options: Intl.DateTimeFormatOptions) {
    const [short, long] = [dateFormat(options), dateFormat({ ...options, year: 'numeric' })];
    return (moment: Moment, timeZone?: string) =>
      (year(moment, timeZone) === year(Date.now(), timeZone) ? short : long)(moment, timeZone);
  }

  const dateTime = namingOtherYears({ weekday: 'short', day: 'numeric', month: 'short', ...clock });
  const numberFormats: Intl.NumberFormat[] = [];

  function number(value: number, digits = 0) {
    const options = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    return (numberFormats[digits] ??= new Intl.NumberFormat(locale, options)).format(value);
  }

  function duration(milliseconds: number) {
    const minutes = Math.round(milliseconds / MINUTE_MS);
    const rest = t('minutes', { count: minutes % 60 });
    if (minutes < 60) return rest;
    const hours = t('hours', { count: Math.floor(minutes / 60) });
    return minutes % 60 ? `${hours} ${rest}` : hours;
  }

  function span(distance: number) {
    if (distance < HOUR_MS) return t('minutes', { count: Math.floor(distance / MINUTE_MS) });
    if (distance < DAY_MS) return t('hours', { count: Math.floor(distance / HOUR_MS) });
    return t('days', { count: Math.floor(distance / DAY_MS) });
  }

  function relative(moment: Moment, now = Date.now()) {
    const offset = dateOf(moment).getTime() - now;
    const distance = Math.abs(offset);
    if (distance < MINUTE_MS) return t('now');
    if (distance >= 7 * DAY_MS) return date(moment);
    return t(offset < 0 ? 'past' : 'future', { span: span(distance) });
  }

  return {
    locale,
    /** 14:05 */
    time,
    /** For a time with no day beside it: 14:05 if that is today, or else as `dateTime`. */
    when: (moment: Moment, timeZone?: string) =>
      (date(moment, timeZone) === date(Date.now(), timeZone) ? time : dateTime)(moment, timeZone),
    /** 22. Mai 2027 */
    date,
    /** 22.05.2027 */
    numericDate: dateFormat({ day: '2-digit', month: '2-digit', year: 'numeric' }),
    /** Samstag, 22. Mai, with the year unless it is this one */
    day: namingOtherYears({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** Sa */
    weekday,
    /** To go beside a bare time: Sa, or nothing on the day of `now` */
    otherDay: (moment: Moment, now: number, timeZone?: string) =>
      date(moment, timeZone) === date(now, timeZone) ? undefined : weekday(moment, timeZone),
    /** Sa., 22.5. */
    shortDay: dateFormat({ weekday: 'short', day: 'numeric', month: 'numeric' }),
    /** Mai 2027 */
    month: dateFormat({ month: 'long', year: 'numeric' }),
    /** Sa., 22. Mai, 14:05, with the year unless it is this one */
    dateTime,
    /** vor 2 Std. */
    relative,
    /** 1 Std. 41 Min. */
    duration,
    number,
    /** The values for a text that has a plural by `count` and shows `{{number}}` */
    counted: (count: number) => ({ count, number: number(count) }),
    city: (name: string | null | undefined) => cityName(name ?? '', language),
    /** 1,5 GB */
    bytes(count: number) {
      const power = Math.min(BYTE_UNITS.length, Math.max(1, Math.floor(Math.log2(count) / 10)));
      const amount = Math.round((10 * count) / 1024 ** power) / 10;
      return `${number(amount, amount < 100 && !Number.isInteger(amount) ? 1 : 0)}\u00a0${BYTE_UNITS[power - 1]}`;
    },
    distance: (meters: number) =>
      meters < 995
        ? `${Math.round(meters / 10) * 10} m`
        : `${number(meters / 1000, meters < 10_000 ? 1 : 0)} km`,
  };
}

export const formats = { de: createFormats('de'), en: createFormats('en') };
export const useFormat = () => formats[useLanguage()];
