import type { Language } from '@spotter/domain/account/member';
import type { Alert } from '@spotter/domain/alerts/alert';
import { alertBundleText } from '@spotter/domain/alerts/alert-text';

export type Translated = Record<Language, { title: string; body: string }>;

interface Content {
  text: unknown;
  alerts: unknown;
}

export const alertsOf = ({ alerts }: Pick<Content, 'alerts'>) => (alerts ?? []) as Alert[];

export const wordingOf = (content: Content, language: Language) =>
  content.text ? (content.text as Translated)[language] : alertBundleText(alertsOf(content), language);
