import type { Language } from '../account/member.ts';
import { berlinDayAndTimeOf } from '../time/berlin.ts';
import type { Certainty, Reason } from './certainty.ts';

type Wording<Kind> = (reason: Extract<Reason, { kind: Kind }>) => Record<Language, string>;

const clock = (time: string) => berlinDayAndTimeOf(time).time;

/** Each is a clause about the aircraft, to follow "Likely:". */
const WORDINGS: { [Kind in Reason['kind']]: Wording<Kind> } = {
  descending: () => ({ de: 'sinkt auf den Platz zu', en: 'descending towards the field' }),
  returns: ({ leftFor, leftAt }) => ({
    de: `um ${clock(leftAt)} nach ${leftFor} gestartet, kommt meist direkt zurück`,
    en: `left for ${leftFor} at ${clock(leftAt)} and usually comes straight back`,
  }),
  underway: ({ from }) => ({
    de: `in ${from} gestartet und auf dem Weg hierher`,
    en: `has left ${from} and is on its way here`,
  }),
  rotation: ({ from, leftFor }) => ({
    de: `flog zuletzt ${from}–${leftFor}, danach geht es meist so weiter`,
    en: `last flew ${from}–${leftFor}, and this is what usually follows`,
  }),
  tip: ({ confirmations, by }) => ({
    de:
      (by ? `von ${by}, ` : '') + (confirmations > 0 ? `${confirmations}-mal bestätigt` : 'noch unbestätigt'),
    en:
      (by ? `from ${by}, ` : '') +
      (confirmations > 0 ? `confirmed by ${confirmations}` : 'not confirmed yet'),
  }),
};

export const CERTAINTY_WORDS: Record<Certainty, Record<Language, string>> = {
  confirmed: { de: 'Bestätigt', en: 'Confirmed' },
  likely: { de: 'Wahrscheinlich', en: 'Likely' },
  tip: { de: 'Tipp', en: 'Tip' },
};

export const reasonText = (reason: Reason, language: Language) =>
  (WORDINGS[reason.kind] as Wording<Reason['kind']>)(reason)[language];

/** "Likely: descending towards the field", or null for what is confirmed. */
export function doubtText(
  { certainty = 'confirmed', reason }: { certainty?: Certainty; reason?: Reason | null },
  language: Language,
) {
  if (certainty === 'confirmed') return null;
  const word = CERTAINTY_WORDS[certainty][language];
  return reason ? `${word}: ${reasonText(reason, language)}` : word;
}
