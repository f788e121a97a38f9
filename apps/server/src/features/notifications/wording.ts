import type { Language } from '@spotter/domain/account/member';
import type { Alert } from '@spotter/domain/alerts/alert';
import { alertBundleText, type Reader } from '@spotter/domain/alerts/alert-text';

export type Translated = Record<Language, { title: string; body: string }>;

interface Content {
  text: unknown;
  alerts: unknown;
}

export const alertsOf = ({ alerts }: Pick<Content, 'alerts'>) => (alerts ?? []) as Alert[];

export const wordingOf = (content: Content, reader: Reader) =>
  content.text ? (content.text as Translated)[reader.language] : alertBundleText(alertsOf(content), reader);
