import type { Place, PlaceCategory } from '@spotter/domain/places/place';
import { HOUR_MS } from '@spotter/domain/time/units';
import Croissant from 'lucide-react-native/icons/croissant';
import Fuel from 'lucide-react-native/icons/fuel';
import Sandwich from 'lucide-react-native/icons/sandwich';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Toilet from 'lucide-react-native/icons/toilet';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import type { IconType } from '@/ui/pictures/icon';
import { useTexts } from './texts';

export const CATEGORY_ICONS: Record<PlaceCategory, IconType> = {
  parking: SquareParking,
  fuel: Fuel,
  restroom: Toilet,
  bakery: Croissant,
  snack: Sandwich,
};

const HALF_A_DAY = 12 * HOUR_MS;

/** In OpenStreetMap's notation. 1 January 2024 was a Monday. */
const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const NOTATION = /"[^"]*"|24\/7|\b[A-Za-z]+\b|[;,] *|-/g;
/** Such as `yes @ (Mo-Fr 08:00-18:00)` or `2 EUR @ Sa`. */
const FEE_RULE = /([^;@\s][^;@]*?) *@ *(?:\(([^)]*)\)|([^;]*))/g;
/** What a badge holds on a phone. */
const SHORT_CHARGE = 20;

export function usePlaceWords() {
  const t = useTexts();
  const format = useFormat();
  const now = useNow();
  const plain: Record<string, string> = {
    ...Object.fromEntries(WEEKDAYS.map((day, index) => [day, format.weekday(`2024-01-0${index + 1}`)])),
    '24/7': t('always'),
    PH: t('holiday'),
    off: t('off'),
    closed: t('off'),
    stay: t('stay'),
    hour: t('hourUnit'),
    hours: t('hourUnit'),
    minutes: t('minuteUnit'),
    ';': '\n',
    ',': ', ',
    '-': '–',
  };
  return {
    /** Hours that could not be worked out show as written. */
    hours({ hours, opening, source }: Place) {
      if (!hours) return t('noHours');
      const isNotation = opening && source !== 'google';
      return isNotation ? hours.replace(NOTATION, (token) => plain[token.trim()] ?? token) : hours;
    },
    name: ({ name, category }: Place) => name || t(`${category}Name`),
    money: (amount: number, currency: string, digits = 2) =>
      `${format.number(amount, digits)} ${currency === 'EUR' ? '€' : currency}`,
    /** In a few words, and "free" only where it is so for everyone at all times. */
    cost({ charge, fee, feeRules, customersOnly }: Place) {
      if (customersOnly) return t('customersOnly');
      if (feeRules) return t('conditional');
      if (charge) return charge.length <= SHORT_CHARGE ? charge : t('paid');
      return fee === null ? null : t(fee ? 'paid' : 'free');
    },
    /** Whole, one line for each part, where `cost` has left something out. */
    tariff({ charge, fee, feeRules, customersOnly }: Place) {
      if (!feeRules && (!charge || (charge.length <= SHORT_CHARGE && !customersOnly))) return null;
      const usual = charge ?? (fee !== null && t(fee ? 'paid' : 'free'));
      const rules = feeRules?.replace(FEE_RULE, (_, value: string, bracketed?: string, bare?: string) => {
        const cost = value === 'yes' ? t('paid') : value === 'no' ? t('free') : value;
        const condition = (bracketed ?? bare ?? '').replace(/\b[A-Za-z]+\b/g, (word) => plain[word] ?? word);
        return `${cost}: ${condition.replaceAll(';', ',')}`;
      });
      return [usual, rules].filter(Boolean).join(';').replace(/; */g, '\n');
    },
    /** Nothing once the stated change has passed, as it can in an answer that was kept offline. */
    opening({ opening }: Place) {
      if (!opening) return null;
      const { open, until } = opening;
      if (!until) return t(open ? 'open' : 'closed');
      const remaining = Date.parse(until) - now;
      if (remaining <= 0) return null;
      const isNear = remaining < HALF_A_DAY || format.date(until) === format.date(now);
      const time = isNear ? format.time(until) : `${format.weekday(until)} ${format.time(until)}`;
      return t(open ? 'openUntil' : 'closedUntil', { time });
    },
  };
}
