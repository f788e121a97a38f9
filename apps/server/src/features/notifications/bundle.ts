import type { Language } from '@spotter/domain/account/member';
import type { PushMessage } from '../../services/push/sender.ts';
import { alertsOf, wordingOf } from './wording.ts';

interface Waiting {
  id: string;
  link: string;
  category: string;
  text: unknown;
  alerts: unknown;
}

const HEADLINES = {
  de: {
    all: (count: number) => `${count} Neuigkeiten`,
    more: (count: number) => `+ ${count} im Posteingang`,
  },
  en: { all: (count: number) => `${count} updates`, more: (count: number) => `+ ${count} in your inbox` },
};

const LINES_SHOWN = 4;
const ALERT_TTL_SECONDS = 12 * 3600;
const NOTICE_TTL_SECONDS = 3 * 24 * 3600;

const shorten = (words: string, length: number) =>
  words.length > length ? `${words.slice(0, length - 1).toWellFormed()}…` : words;

function summarize(waiting: [Waiting, ...Waiting[]], language: Language, now: Date) {
  if (waiting.length === 1) return wordingOf(waiting[0], language, now);
  const headlines = HEADLINES[language];
  const notices = waiting.filter(({ text }) => text);
  if (notices.length === waiting.length) {
    const latest = notices.slice(-LINES_SHOWN).map((notice) => wordingOf(notice, language, now));
    const lines = latest.map(({ title, body }) => shorten([title, body].filter(Boolean).join(': '), 100));
    return { title: headlines.all(waiting.length), body: lines.join('\n') };
  }
  const { title, body } = wordingOf({ text: null, alerts: waiting.flatMap(alertsOf) }, language, now);
  return { title, body: notices.length > 0 ? `${body}\n${headlines.more(notices.length)}` : body };
}

/** One push for all that waits, given oldest first. Alerts lead it. */
export function bundle(waiting: [Waiting, ...Waiting[]], language: Language, now: Date): PushMessage {
  const [oldest] = waiting;
  const { title, body } = summarize(waiting, language, now);
  const alerts = waiting.flatMap(alertsOf);
  return {
    id: oldest.id,
    title: shorten(title, 100),
    body: shorten(body, 500),
    link: waiting.every(({ link }) => link === oldest.link) ? oldest.link : '/inbox',
    alerts,
    ttlSeconds: alerts.length > 0 ? ALERT_TTL_SECONDS : NOTICE_TTL_SECONDS,
    direct: waiting.some(({ category }) => category === 'chat'),
  };
}
