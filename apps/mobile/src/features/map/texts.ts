import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('map-tab', {
  de: {
    title: 'Karte',
    spots: 'Spots',
    places: 'Umgebung',
    friends: 'Freunde',
    locate: 'Zu meinem Standort',
    you: 'Dein Standort',
    locating: 'Suche deinen Standort …',
    denied: 'Der Standort ist für diese App ausgeschaltet.',
    allowInBrowser: 'Du kannst ihn in den Website-Einstellungen deines Browsers erlauben.',
    allow: 'Standort erlauben',
    settings: 'Einstellungen öffnen',
    airport: 'Flughafen',
    changeAirport: '{{airport}}, Flughafen wechseln',
  },
  en: {
    title: 'Map',
    spots: 'Spots',
    places: 'Nearby',
    friends: 'Friends',
    locate: 'Go to my position',
    you: 'Your position',
    locating: 'Finding your position …',
    denied: 'Location is turned off for this app.',
    allowInBrowser: "You can allow it in your browser's site settings.",
    allow: 'Allow location',
    settings: 'Open settings',
    airport: 'Airport',
    changeAirport: '{{airport}}, change airport',
  },
});
