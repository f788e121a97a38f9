import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('legs', {
  de: {
    airports: 'Wo es schon war',
    visits_one: '{{count}} Besuch',
    visits_other: '{{count}} Besuche',
    last: 'zuletzt {{day}}',
    showAll: 'Alle {{count}} Flugplätze zeigen',
    legs: 'Beobachtete Flüge',
    landed: 'gelandet {{time}}',
    left: 'gestartet {{time}}',
    leftAbout: 'gestartet ca. {{time}}',
    runway: 'Piste {{name}}',
  },
  en: {
    airports: 'Where it has been',
    visits_one: '{{count}} visit',
    visits_other: '{{count}} visits',
    last: 'last on {{day}}',
    showAll: 'Show all {{count}} airports',
    legs: 'Observed flights',
    landed: 'landed {{time}}',
    left: 'took off {{time}}',
    leftAbout: 'took off about {{time}}',
    runway: 'runway {{name}}',
  },
});
