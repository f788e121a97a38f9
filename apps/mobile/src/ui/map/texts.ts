import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('map', {
  de: {
    cluster: 'Gruppe mit {{count}} Einträgen, vergrößern',
    skip: 'Pins überspringen',
    unavailable: 'Die Karte lässt sich gerade nicht anzeigen.',
  },
  en: {
    cluster: 'Group of {{count}} entries, zoom in',
    skip: 'Skip the pins',
    unavailable: 'The map cannot be shown right now.',
  },
});
