import { defineErrorTexts } from '@/platform/language/error-text';
import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('albums', {
  de: {
    album: 'Album',
    newAlbum: 'Neues Album',
    editAlbum: 'Album bearbeiten',
    title: 'Titel',
    description: 'Beschreibung',
    posts_one: '{{count}} Beitrag',
    posts_other: '{{count}} Beiträge',
    choose: 'In Alben einordnen',
    noAlbums: 'Ein Album sammelt deine Fotos zu einem Thema oder einer Reise.',
    empty: 'Dieses Album ist noch leer.',
    howToFill: 'Öffne eines deiner Fotos und wähle im Menü „In Alben einordnen“.',
    toPhotos: 'Zu deinen Fotos',
    deleteTitle: 'Album löschen?',
    deleteMessage: 'Nur das Album verschwindet. Die Fotos darin bleiben in deinem Profil.',
  },
  en: {
    album: 'Album',
    newAlbum: 'New album',
    editAlbum: 'Edit album',
    title: 'Title',
    description: 'Description',
    posts_one: '{{count}} post',
    posts_other: '{{count}} posts',
    choose: 'Sort into albums',
    noAlbums: 'An album collects your photos of one subject or trip.',
    empty: 'This album is still empty.',
    howToFill: 'Open one of your photos and choose “Sort into albums” from its menu.',
    toPhotos: 'To your photos',
    deleteTitle: 'Delete album?',
    deleteMessage: 'Only the album goes. Its photos stay in your profile.',
  },
});

defineErrorTexts({
  de: { album_limit: 'Du kannst höchstens 200 Alben haben.' },
  en: { album_limit: 'You can have 200 albums at most.' },
});
