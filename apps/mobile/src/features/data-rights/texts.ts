import { defineErrorTexts } from '@/platform/language/error-text';
import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('data-rights', {
  de: {
    title: 'Deine Daten',
    export: 'Export',
    exportAbout:
      'Ein ZIP-Archiv mit allem, was wir über dich speichern, als JSON, dazu deine Originaldateien.',
    request: 'Export anfordern',
    requestAgain: 'Neuen Export anfordern',
    preparing: 'Dein Export wird gepackt. Wir melden uns, sobald er fertig ist.',
    failed: 'Der Export hat nicht geklappt.',
    ready: '{{size}}, verfügbar bis {{date}}',
    download: 'Herunterladen',
    deletion: 'Konto löschen',
    deletionAbout:
      'Dein Profil und deine Inhalte sind sofort unsichtbar, Standortfreigabe und Mitteilungen enden. Du kannst {{days}} Tage lang widerrufen, danach löschen wir alles endgültig. Ein Abo kündigst du im Store.',
    delete: 'Löschung beantragen',
    deleteQuestion: 'Konto wirklich löschen?',
    deleteWarning:
      'Nach {{days}} Tagen sind Fotos, Logbuch und Nachrichten für immer weg. Lade vorher deinen Export herunter.',
    pending: 'Dein Konto ist unsichtbar und wird am {{date}} endgültig gelöscht.',
    withdraw: 'Löschung widerrufen',
    withdrawn: 'Schön, dass du bleibst.',
  },
  en: {
    title: 'Your data',
    export: 'Export',
    exportAbout: 'A ZIP archive of all that we store about you, as JSON, with your original files.',
    request: 'Request export',
    requestAgain: 'Request a new export',
    preparing: 'Your export is being packed. We will tell you when it is ready.',
    failed: 'The export did not work.',
    ready: '{{size}}, available until {{date}}',
    download: 'Download',
    deletion: 'Delete account',
    deletionAbout:
      'Your profile and content are hidden at once, and location sharing and pushes stop. You can withdraw for {{days}} days, then we delete everything for good. Cancel a subscription in the store.',
    delete: 'Request deletion',
    deleteQuestion: 'Really delete your account?',
    deleteWarning:
      'After {{days}} days your photos, logbook and messages are gone for good. Download your export first.',
    pending: 'Your account is hidden and will be deleted for good on {{date}}.',
    withdraw: 'Withdraw deletion',
    withdrawn: 'Glad you are staying.',
  },
});

defineErrorTexts({
  de: {
    too_late: 'Die Frist für den Widerruf ist abgelaufen.',
    last_admin: 'Mach zuerst ein anderes Mitglied zum Admin.',
  },
  en: { too_late: 'The time to withdraw has passed.', last_admin: 'Make another member an admin first.' },
});
