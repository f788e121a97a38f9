import type { Language } from '../account/member.ts';
import { DAY_MS } from '../time/units.ts';
import type { Trait } from './sighting.ts';

interface Standing {
  expectedAt: string;
  traits?: Trait[];
  lastHereOn?: string | null;
  divertedFrom?: string | null;
}

const WORDS = {
  de: {
    state: 'Staat oder Militär',
    rare: 'hier selten',
    firstVisit: 'Erstbesuch',
    diverted: (airport: string) => `Umleitung, Ziel war ${airport}`,
    weeks: (count: number) => `zuletzt vor ${count} Wochen hier`,
    months: (count: number) => `zuletzt vor ${count} Monaten hier`,
    years: (count: number) => `zuletzt vor ${count} Jahren hier`,
  },
  en: {
    state: 'state or military',
    rare: 'rare here',
    firstVisit: 'first visit',
    diverted: (airport: string) => `diverted from ${airport}`,
    weeks: (count: number) => `last here ${count} weeks ago`,
    months: (count: number) => `last here ${count} months ago`,
    years: (count: number) => `last here ${count} years ago`,
  },
} satisfies Record<Language, Record<Trait, string> & Record<string, unknown>>;

const MONTH_DAYS = 30.44;

/** Each unit starts at two of it, so none needs a singular. */
function absenceText(days: number, language: Language) {
  const months = Math.floor(days / MONTH_DAYS);
  if (months >= 24) return WORDS[language].years(Math.floor(months / 12));
  return months >= 2 ? WORDS[language].months(months) : WORDS[language].weeks(Math.round(days / 7));
}

/** What makes a movement worth the drive besides a livery, the weightiest first. */
export function whyTexts(
  { traits = [], lastHereOn, divertedFrom, expectedAt }: Standing,
  language: Language,
) {
  const words = WORDS[language];
  return [
    ...(divertedFrom ? [words.diverted(divertedFrom)] : []),
    ...traits.map((trait) => words[trait]),
    ...(lastHereOn
      ? [absenceText((Date.parse(expectedAt) - Date.parse(lastHereOn)) / DAY_MS, language)]
      : []),
  ];
}
