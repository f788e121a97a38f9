import { hasNationalMark, parseRegistration } from '../../aircraft/registration.ts';

/** Written without a dash, or with one that `parseRegistration` cannot place. */
const WHOLE = [
  /^N[1-9](\d{2,4}|\d{1,3}[A-HJ-NP-Z]|\d{0,2}[A-HJ-NP-Z]{2}|[A-HJ-NP-Z])$/,
  /^(JA\d{2}[\dA-Z]{2}|HL\d{4}|YV\d{3,4}|HI\d{3,4}|UK\d{5})$/,
  /^LX-N\d{5}$/,
  // The serials of the British and the Italian air force.
  /^(Z[AD-KMPZ]\d{3}|MM\d{4,5})$/,
];
/** An American serial: the year of the order and a number. "06-2019" is a month. */
const AMERICAN_SERIAL = /^\d\d-(?!(19|20)\d\d$)\d{4,5}$/;

/** Registers whose marks can be told from words even without their dash, as in DABYT or FGZCP. */
const CLEAR_WITHOUT_DASH = new RegExp(
  `^(${[
    'D(A[A-Z]|[BCFHK][A-Z])[A-Z]{2}',
    '([FC]G|FH|CF|HB|VH|VT|VP|VQ|ZK|ZS|TC|TF|LN|LX|LZ|SX|CS|CN|HS|HZ|YL|YR|OY|XA|9[HKMV]|A6|4[KRX]|5[BY])[A-Z]{3}',
    '(G[BCDFJKMNPSTVWXZ][A-Z]|GE[UZ]|OE[LI]|OH[AL]|OO[DJST]|PH[BCDHKNT]|EC[J-N]|EI[DEFH]|SPL|A7[ABCH])[A-Z]{2}',
  ].join('|')})$`,
);

/** Words, cameras and aircraft types that have the shape of a registration. */
const LOOK_ALIKES = new RegExp(
  `^(${[
    'DA(ILY|NKE|NCE|VID|VOS|MEN|TEI|TEN|TES|TUM|KAR|CHS|MPF|MIT|BEI|NTE|RTS|ISY|NNY|LLE|WNS|YS.)',
    'DC(IM.|AMS)|DHL..|GMAIL|EC-1[2-7]\\d|EC-[2-7]\\d5|A7-?(III|RI[IV]|SII|CII)',
    'D-(DAYS|MARK|SLRS)|I-(LOVE|PADS)|F-(STOP|LOGS?)|M-(SIZE|MODE)',
    '(OK|UP|ES|SO|ZU|UN|EX|ET|PS|SE|ST|PH)-(THE|AND|FOR|OUT|IST|DER|DIE|DAS|DEN|DEM|UND|NOW|OFF|AIR|ONE)',
  ].join('|')})$`,
);

function spelled(parts: string[], isFirst: boolean) {
  const dashed = parts.join('-').toUpperCase();
  const key = parts.join('').toUpperCase();
  if (LOOK_ALIKES.test(dashed)) return null;
  if (WHOLE.some((shape) => shape.test(dashed)) || (isFirst && AMERICAN_SERIAL.test(dashed))) return dashed;
  const proper = hasNationalMark(key) ? parseRegistration(key) : null;
  if (parts.length === 1) return CLEAR_WITHOUT_DASH.test(key) ? proper : null;
  // Three digits after two characters are mostly a flight or a frame number, as in EK-045.
  return proper === dashed && !/^[A-Z\d]{2}-\d{3}$/.test(dashed) ? proper : null;
}

/** "Up-Town" and "i-Pads" are words. A registration is written all in capitals or all without. */
const hasOneCase = (text: string) => text === text.toUpperCase() || text === text.toLowerCase();

/** The registrations in a text, in their order, and the text without them. */
export function takeRegistrations(text: string) {
  // Words and what stands between them, in turn.
  const pieces = text.split(/([^\p{L}\d]+)/u);
  const found: { registration: string; isCapital: boolean }[] = [];
  for (let at = 0; at < pieces.length; at += 2) {
    const [word = '', gap = '', next = ''] = pieces.slice(at, at + 3);
    const isDash = /^[-\u2010-\u2015]$/.test(gap);
    const isApart = /^[_ ]$/.test(gap) && CLEAR_WITHOUT_DASH.test(word + next);
    const german = `${word}${gap.trim()}${next}`.match(/^\d\d\+\d\d$/)?.[0];
    const isPair = (isDash || isApart) && hasOneCase(word + next);
    const pair = german ?? (isPair ? spelled([word, next], at === 0) : null);
    const registration = pair ?? (hasOneCase(word) ? spelled([word], false) : null);
    if (!registration) continue;
    found.push({ registration, isCapital: word === word.toUpperCase() });
    pieces.fill('', at, at + (pair ? 3 : 1));
  }
  // Beside one in capitals, what is in small letters is words.
  const capitals = found.filter(({ isCapital }) => isCapital);
  const registrations = (capitals.length > 0 ? capitals : found).map(({ registration }) => registration);
  return { registrations, rest: pieces.join('') };
}
