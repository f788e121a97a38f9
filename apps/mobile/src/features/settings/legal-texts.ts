import { defineTexts } from '@/platform/language/texts';

/** What a page says until the operator has set its own. */
export const useLegalTexts = defineTexts('legal', {
  de: {
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutz',
    imprint: 'Impressum',
    elsewhere: 'Diese Seite liegt auf der Website des Betreibers.',
    open: 'Seite öffnen',
    unset: 'Der Betreiber dieser Community hat hier noch keinen eigenen Text hinterlegt.',
    termsDefault:
      'Du bist mindestens 16 Jahre alt.\n\nDu teilst nur Fotos, Videos und Texte, an denen du die Rechte hast. Sie bleiben deine; du erlaubst, dass sie anderen Mitgliedern gezeigt werden.\n\nBeleidigungen, Belästigung, Spam und rechtswidrige Inhalte werden entfernt und können zur Sperre führen. Gegen eine Entscheidung kannst du Widerspruch einlegen.\n\nRespektiere Zäune, Privatgrund und die Regeln der Flughäfen. Flugzeiten und Prognosen sind ohne Gewähr.',
    privacyDefault:
      'Gespeichert werden deine E-Mail-Adresse, dein Profil und was du selbst anlegst. Andere Mitglieder sehen deine E-Mail-Adresse nie.\n\nFotos, die andere abrufen können, enthalten keine GPS-Daten. Deinen Standort sehen nur Freunde und nur, solange du ihn teilst.\n\nIn den Einstellungen kannst du alle deine Daten exportieren und dein Konto löschen.',
    imprintDefault: 'Wende dich an die Person oder den Verein, von dem du die Adresse dieser Community hast.',
  },
  en: {
    terms: 'Terms of use',
    privacy: 'Privacy',
    imprint: 'Legal notice',
    elsewhere: "This page is on the operator's website.",
    open: 'Open page',
    unset: "This community's operator has not set a text of their own here yet.",
    termsDefault:
      'You are at least 16 years old.\n\nYou share only photos, videos and texts to which you hold the rights. They stay yours; you allow them to be shown to other members.\n\nInsults, harassment, spam and illegal content are removed and can lead to a suspension. You can appeal a decision.\n\nRespect fences, private land and the rules of the airports. Flight times and forecasts come without guarantee.',
    privacyDefault:
      'Your email address, your profile and what you create are stored. Other members never see your email address.\n\nPhotos that others can fetch hold no GPS data. Only friends see your location, and only while you share it.\n\nIn the settings you can export all your data and delete your account.',
    imprintDefault: 'Ask the person or club that gave you the address of this community.',
  },
});
