import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('public', {
  de: {
    title: 'Öffentliches Portfolio',
    show: 'Meine Fotos öffentlich zeigen',
    on: 'Deine Links öffnen sich für alle, mit deinem Foto als Vorschau.',
    off: 'Nur angemeldete Mitglieder sehen dich und deine Fotos.',
    share: 'Portfolio teilen',
    shown: 'Das sehen dann alle',
    shownText:
      'Deinen Namen, dein Profilbild, deinen Profiltext und alle deine Beiträge, auch frühere: Bilder bis 2.560 Pixel, Text, Flugzeug, Flughafen, Tag und Kamera. Das gilt auch für Suchmaschinen und für alle, die du blockiert hast.',
    never: 'Das bleibt in der Community',
    neverText:
      'Standort, Spots und Uhrzeit deiner Fotos, Check-ins, Flüge, Logbuch, Alben, Kommentare und Freunde.',
    undo: 'Wenn du es ausschaltest',
    undoText:
      'Seiten und Bilder sind sofort weg. Was ein Messenger oder eine Suchmaschine schon kopiert hat, können wir nicht zurückholen.',
  },
  en: {
    title: 'Public portfolio',
    show: 'Show my photos in public',
    on: 'Your links open for everyone, with your photo as their preview.',
    off: 'Only signed-in members see you and your photos.',
    share: 'Share portfolio',
    shown: 'What everyone then sees',
    shownText:
      'Your name, profile picture and bio, and all your posts, earlier ones too: pictures up to 2,560 pixels, caption, aircraft, airport, day and camera. That includes search engines and anyone you have blocked.',
    never: 'What stays in the community',
    neverText:
      'The location, spot and time of day of your photos, check-ins, flights, logbook, albums, comments and friends.',
    undo: 'If you turn it off',
    undoText:
      'Pages and pictures are gone at once. We cannot take back what a messenger or a search engine has already copied.',
  },
});
