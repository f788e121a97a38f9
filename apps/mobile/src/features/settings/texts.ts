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
    version: 'Version {{version}}',
  },
});
