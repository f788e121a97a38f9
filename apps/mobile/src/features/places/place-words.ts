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
    cost: ({ charge, fee }: Place) => charge ?? (fee === null ? null : t(fee ? 'paid' : 'free')),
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
