import { defineErrorTexts } from '@/platform/language/error-text';
import { defineTexts } from '@/platform/language/texts';

export const useAdminTexts = defineTexts('house-ads', {
  de: {
    screen: 'Eigene Anzeigen',
    empty: 'Noch keine Anzeige. Mitglieder ohne Premium sehen sie im Feed.',
    add: 'Anzeige anlegen',
    edit: 'Anzeige bearbeiten',
    paused: 'Pausiert',
    advertiser: 'Auftraggeber',
    title: 'Titel',
    body: 'Text',
    link: 'Link',
    linkHint: 'Eine https-Adresse oder ein Pfad der App wie /premium',
    image: 'Bild',
    active: 'Im Feed zeigen',
    deleteQuestion: 'Diese Anzeige löschen?',
  },
  en: {
    screen: 'House ads',
    empty: 'No ad yet. Members without Premium see them in the feed.',
    add: 'Create an ad',
    edit: 'Edit ad',
    paused: 'Paused',
    advertiser: 'Advertiser',
    title: 'Title',
    body: 'Text',
    link: 'Link',
    linkHint: 'An https address, or a path in the app such as /premium',
    image: 'Picture',
    active: 'Show in the feed',
    deleteQuestion: 'Delete this ad?',
  },
});

defineErrorTexts({
  de: { bad_ad_link: 'Der Link beginnt mit https:// oder mit /.' },
  en: { bad_ad_link: 'The link starts with https:// or with /.' },
});
