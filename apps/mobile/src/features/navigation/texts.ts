import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('navigation', {
  de: {
    unreadChats: 'Ungelesene Nachrichten',
    index: 'Feed',
    today: 'Heute',
    map: 'Karte',
    community: 'Community',
    profile: 'Profil',
    compose: 'Neuer Beitrag',
    admin: 'Verwaltung',
    staffOnly: 'Dieser Bereich ist für Moderation und Verwaltung.',
    notFound: 'Nicht gefunden',
    notFoundText: 'Diese Seite gibt es nicht.',
    crashed: 'Diese Seite ließ sich nicht öffnen.',
  },
  en: {
    unreadChats: 'Unread messages',
    index: 'Feed',
    today: 'Today',
    map: 'Map',
    community: 'Community',
    profile: 'Profile',
    compose: 'New post',
    admin: 'Administration',
    staffOnly: 'This section is for moderators and admins.',
    notFound: 'Not found',
    notFoundText: 'This page does not exist.',
    crashed: 'This page could not be opened.',
  },
});
