import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('airport', {
  de: {
    airport: 'Flughafen',
    highlights: 'Highlights heute',
    onMap: 'Auf der Karte',
    noHighlights: 'Für heute ist hier nichts Besonderes mehr bekannt.',
    createAlert: 'Alarm anlegen',
    best: 'Die besten Fotos der Woche',
    noBest: 'Hier stehen die Fotos der letzten sieben Tage mit den meisten Likes.',
    post: 'Foto teilen',
    subscribe: 'Abonnieren',
    calendar: 'Kalender',
    calendarHint: 'Highlights und Tipps als Termine, ohne Flüge aus Flugplänen',
    atom: 'Atom-Feed',
    atomHint: 'Die Adresse für deinen Feedreader',
  },
  en: {
    airport: 'Airport',
    highlights: "Today's highlights",
    onMap: 'On the map',
    noHighlights: 'Nothing else special is known here for today.',
    createAlert: 'Create an alert',
    best: "The week's best photos",
    noBest: 'The most liked photos of the last seven days will be here.',
    post: 'Share a photo',
    subscribe: 'Subscribe',
    calendar: 'Calendar',
    calendarHint: 'Highlights and tips as appointments, without flights from timetables',
    atom: 'Atom feed',
    atomHint: 'The address for your feed reader',
  },
});
