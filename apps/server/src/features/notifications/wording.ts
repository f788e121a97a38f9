import type { Language } from '@spotter/domain/account/member';
import type { Alert } from '@spotter/domain/alerts/alert';
import { alertBundleText } from '@spotter/domain/alerts/alert-text';

export type Translated = Record<Language, { title: string; body: string }>;

interface Content {
  text: unknown;
  alerts: unknown;
}

export const alertsOf = ({ alerts }: Pick<Content, 'alerts'>) => (alerts ?? []) as Alert[];

export function wordingOf(content: Content, language: Language, now: Date) {
  if (!content.text) return alertBundleText(alertsOf(content), language, now);
  const { [language]: wording, quote } = content.text as Translated & { quote?: string };
  return { title: wording.title, body: quote || wording.body };
}
