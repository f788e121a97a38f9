import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('attachments', {
  de: {
    choosePhoto: 'Foto wählen',
    chooseVideo: 'Video wählen',
    replace: 'Ersetzen',
    uploads: 'Postausgang',
    wifiOnly: 'Medien nur im WLAN senden',
    wifiOnlyHint: 'Fotos, Videos und Sprachnachrichten warten auf WLAN. Alles andere geht sofort.',
    outbox: 'Noch nicht gesendet',
    allSent: 'Alles ist gesendet. Was du ohne Netz teilst, wartet hier.',
    file: 'Datei',
    change: 'Änderung',
    discardTitle: 'Nicht senden?',
    discardMessage: 'Es wird von diesem Gerät gelöscht, und was schon hochgeladen ist, vom Server.',
  },
  en: {
    choosePhoto: 'Choose a photo',
    chooseVideo: 'Choose a video',
    replace: 'Replace',
    uploads: 'Outbox',
    wifiOnly: 'Send media on Wi-Fi only',
    wifiOnlyHint: 'Photos, videos and voice messages wait for Wi-Fi. Everything else goes at once.',
    outbox: 'Not sent yet',
    allSent: 'Everything is sent. What you share without a network waits here.',
    file: 'File',
    change: 'Change',
    discardTitle: 'Do not send it?',
    discardMessage: 'It will be deleted from this device, and what is uploaded already from the server.',
  },
});
