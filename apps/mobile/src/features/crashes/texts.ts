import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('crashes', {
  de: {
    title: 'Abstürze',
    none: 'In den letzten 30 Tagen hat keine App einen Fehler gemeldet.',
    toAdmin: 'Zur Verwaltung',
    fatal: 'Absturz',
    minor: 'Fehler',
    seen_one: 'Einmal, {{last}}',
    seen_other: '{{count}}-mal, zuletzt {{last}}',
    build: 'Build {{build}}, seit {{first}}',
    ios: 'iOS',
    android: 'Android',
    web: 'Web',
  },
  en: {
    title: 'Crashes',
    none: 'No app has reported an error in the last 30 days.',
    toAdmin: 'To the admin area',
    fatal: 'Crash',
    minor: 'Error',
    seen_one: 'Once, {{last}}',
    seen_other: '{{count}} times, last {{last}}',
    build: 'Build {{build}}, since {{first}}',
    ios: 'iOS',
    android: 'Android',
    web: 'Web',
  },
});
