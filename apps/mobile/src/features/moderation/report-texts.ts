import { defineTexts } from '@/platform/language/texts';

export const useReportTexts = defineTexts('report', {
  de: {
    title: 'Was stimmt nicht?',
    spam: 'Spam oder Werbung',
    abuse: 'Beleidigung oder Belästigung',
    privacy: 'Verletzt die Privatsphäre',
    copyright: 'Fremdes Foto oder Urheberrecht',
    illegal: 'Rechtswidrig oder gefährlich',
    other: 'Etwas anderes',
    note: 'Hinweis an die Moderation (optional)',
    anonymous: 'Wer gemeldet wird, erfährt deinen Namen nicht.',
    send: 'Meldung senden',
    sent: 'Danke. Die Moderation schaut sich das an.',
    decided: 'Deine Meldung wurde schon geprüft. Der Inhalt ist seitdem unverändert.',
  },
  en: {
    title: 'What is wrong?',
    spam: 'Spam or advertising',
    abuse: 'Insult or harassment',
    privacy: 'Violates privacy',
    copyright: "Someone else's photo or copyright",
    illegal: 'Illegal or dangerous',
    other: 'Something else',
    note: 'Note to the moderators (optional)',
    anonymous: 'The reported member does not learn your name.',
    send: 'Send report',
    sent: 'Thank you. The moderators will look at it.',
    decided: 'Your report has been reviewed, and the item has not changed since.',
  },
});
