import { ApiError } from '@spotter/domain/api/errors';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { formats } from './format';
import { addTexts, currentLanguage, i18n, type Catalog } from './texts';

/** Adds the texts for a feature's own error codes. */
export function defineErrorTexts<Code extends string>(catalog: Catalog<Code>) {
  addTexts('errors', catalog);
}

export function errorCode(error: unknown) {
  return error instanceof Object && 'code' in error ? String(error.code) : undefined;
}

/** A read that the server cannot make sense of comes from a mangled link. */
export const isNotFound = (error: unknown) => ['not_found', 'invalid_input'].includes(errorCode(error) ?? '');

/** What was deleted or hidden in the meantime must not live on from the cache. */
export const isGone = (error: unknown) => isNotFound(error) || errorCode(error) === 'forbidden';

export function textOfCode(code: string | undefined, fallback = 'internal') {
  const options = { ns: 'errors', lng: currentLanguage() };
  return i18n.t(code && i18n.exists(code, options) ? code : fallback, options);
}

export function errorText(error: unknown) {
  const seconds = error instanceof ApiError && error.retryAfterSeconds;
  if (!seconds) return textOfCode(errorCode(error));
  if (seconds <= 60) return textOfCode('limit_for_a_moment');
  const lng = currentLanguage();
  return i18n.t('limit_for', {
    ns: 'errors',
    lng,
    wait: formats[lng].duration(Math.ceil(seconds / 60) * MINUTE_MS),
  });
}

defineErrorTexts({
  de: {
    invalid_input: 'Bitte prüfe deine Eingabe.',
    unauthorized: 'Bitte melde dich noch einmal an.',
    forbidden: 'Dafür fehlt dir die Berechtigung.',
    suspended: 'Dein Konto ist gesperrt.',
    deletion_pending: 'Dein Konto wird gelöscht. In den Einstellungen kannst du das widerrufen.',
    not_found: 'Das gibt es nicht oder nicht mehr.',
    conflict: 'Das gibt es schon oder es wurde inzwischen geändert.',
    future_day: 'Dieser Tag liegt in der Zukunft.',
    too_large: 'Das ist zu groß.',
    rate_limited: 'Das Limit dafür ist erreicht. Versuch es später noch mal.',
    limit_for: 'Das Limit dafür ist erreicht. Du kannst es in {{wait}} wieder versuchen.',
    limit_for_a_moment: 'Das war zu viel auf einmal. Warte kurz und versuch es dann noch mal.',
    internal: 'Das hat nicht geklappt.',
    unavailable: 'Der Dienst ist gerade nicht erreichbar. Versuch es gleich noch mal.',
    storage_full: 'Auf dem Server ist kein Platz mehr. Versuch es später noch mal.',
    update_required: 'Diese App ist zu alt für den Server. Aktualisiere sie; Ungesendetes bleibt erhalten.',
    offline: 'Keine Verbindung. Versuch es noch mal, sobald du Netz hast.',
  },
  en: {
    invalid_input: 'Please check your input.',
    unauthorized: 'Please sign in again.',
    forbidden: 'You are not allowed to do that.',
    suspended: 'Your account is suspended.',
    deletion_pending: 'Your account is being deleted. You can withdraw that in the settings.',
    not_found: 'This does not exist, or no longer does.',
    conflict: 'This exists already or was changed in the meantime.',
    future_day: 'This day lies in the future.',
    too_large: 'That is too large.',
    rate_limited: 'You have reached the limit for this. Try again later.',
    limit_for: 'You have reached the limit for this. Try again in {{wait}}.',
    limit_for_a_moment: 'That was too much at once. Wait a moment and try again.',
    internal: 'That did not work.',
    unavailable: 'The service cannot be reached right now. Try again in a moment.',
    storage_full: 'The server has run out of space. Try again later.',
    update_required: 'This app is too old for the server. Update it; what is unsent is kept.',
    offline: 'No connection. Try again once you are online.',
  },
});
