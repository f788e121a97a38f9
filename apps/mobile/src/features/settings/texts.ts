import { defineTexts } from '@/platform/texts';

export const useTexts = defineTexts('settings', {
  de: {
    title: 'Einstellungen',
    account: 'Konto',
    appearance: 'Darstellung',
    theme: 'Farben',
    system: 'Automatisch',
    dark: 'Dunkel',
    light: 'Hell',
    language: 'Sprache',
    about: 'Über Spotter',
    signOut: 'Abmelden',
    homeAirport: 'Heimatflughafen',
    homeAirportText:
      'Hier starten deine Karten, und Sonderlackierungen an diesem Flughafen melden wir dir von selbst.',
    credits: 'Daten und Bibliotheken',
    data: 'Daten',
    libraries: 'Bibliotheken',
    version: 'Version {{version}}',
  },
  en: {
    title: 'Settings',
    account: 'Account',
    appearance: 'Appearance',
    theme: 'Colours',
    system: 'Automatic',
    dark: 'Dark',
    light: 'Light',
    language: 'Language',
    about: 'About Spotter',
    signOut: 'Sign out',
    homeAirport: 'Home airport',
    homeAirportText:
      'Your maps start here, and you hear of special liveries at this airport automatically.',
    credits: 'Data and libraries',
    data: 'Data',
    libraries: 'Libraries',
    version: 'Version {{version}}',
  },
});
