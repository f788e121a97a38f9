import type { Language } from '../account/member.ts';

/** A subscriber's program sends no useful language, so the address names it. */
export const airportFeedPath = (airport: string, format: 'ics' | 'atom', language: Language) =>
  `/public/airports/${airport}.${format}?lang=${language}`;

/** With this scheme a calendar subscribes, where it would otherwise import the file once. */
export const subscriptionUrl = (url: string) => url.replace(/^https?:/, 'webcal:');
