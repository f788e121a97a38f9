import type { Language } from '@spotter/domain/account/member';
import type { Context as HonoContext } from 'hono';
import { accepts } from 'hono/accepts';
import type { Context } from '../../core/context.ts';
import { TEXTS } from './texts.ts';

const LANGUAGES: Language[] = ['de', 'en'];

const browserLanguage = (http: HonoContext) =>
  accepts(http, {
    header: 'Accept-Language',
    supports: LANGUAGES,
    default: 'de',
    match: (wanted, { default: fallback }) =>
      wanted
        .toSorted((a, b) => b.q - a.q)
        .flatMap(({ type }) => LANGUAGES.filter((language) => type.startsWith(language)))[0] ?? fallback,
  }) as Language;

/** A stranger's request. `db` has the server's rights, so members' data may come only from the `public_` views. */
export function visitOf({ db, settings, clock }: Context, http: HonoContext) {
  const chosen = LANGUAGES.find((language) => language === http.req.query('lang'));
  const language = chosen ?? browserLanguage(http);
  const t = TEXTS[language];
  return {
    ...{ db, settings, language, t },
    now: clock.now(),
    cursor: http.req.query('before'),
    /** A link to another public page, which keeps a chosen language. */
    link(path: string, query: Record<string, string> = {}) {
      const search = String(new URLSearchParams({ ...query, ...(chosen && { lang: chosen }) }));
      return search ? `${path}?${search}` : path;
    },
    dayText: (day: string) =>
      new Date(day).toLocaleDateString(t.locale, { dateStyle: 'long', timeZone: 'UTC' }),
  };
}

export type Visit = ReturnType<typeof visitOf>;
