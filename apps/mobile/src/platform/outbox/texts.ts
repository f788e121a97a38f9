import { defineErrorTexts } from '../language/error-text';
import { defineTexts } from '../language/texts';

export const useOutboxTexts = defineTexts('outbox', {
  de: {
    kept: 'Gespeichert. Wird gesendet, sobald du Netz hast.',
    network: 'Wartet auf Netz',
    wifi: 'Wartet auf WLAN',
    update: 'Wartet auf das Update der App',
    undoing: 'Wird vom Server gelöscht',
    waiting: 'Wartet',
    sending: 'Wird gesendet',
    processing: 'Wird verarbeitet',
    failed: 'Nicht gesendet',
    view: 'Ansehen',
    unsent_one: 'Ein Entwurf oder eine Änderung ist noch nicht gesendet und wird von diesem Gerät gelöscht.',
    unsent_other:
      '{{count}} Entwürfe und Änderungen sind noch nicht gesendet und werden von diesem Gerät gelöscht.',
  },
  en: {
    kept: 'Saved. It will be sent once you have a signal.',
    network: 'Waiting for a network',
    wifi: 'Waiting for Wi-Fi',
    update: 'Waiting for the app to be updated',
    undoing: 'Being deleted from the server',
    waiting: 'Waiting',
    sending: 'Sending',
    processing: 'Processing',
    failed: 'Not sent',
    view: 'View',
    unsent_one: 'One draft or change has not been sent yet and will be deleted from this device.',
    unsent_other: '{{count}} drafts and changes have not been sent yet and will be deleted from this device.',
  },
});

defineErrorTexts({
  de: {
    upload_failed: 'Der Upload ist abgebrochen.',
    upload_incomplete: 'Der Upload ist nicht vollständig angekommen.',
    file_missing: 'Die Datei liegt nicht mehr auf diesem Gerät.',
    device_full: 'Auf diesem Gerät ließ sich nichts speichern. Prüfe den freien Speicher.',
    unreadable: 'Die Datei lässt sich nicht öffnen.',
    unsupported_format:
      'Dieses Dateiformat geht hier nicht. Fotos gehen als JPEG, HEIC, PNG, WebP, AVIF, TIFF oder RAW, Videos als MP4, MOV, MTS, AVI oder WebM.',
    broken_file: 'Die Datei ist beschädigt.',
    too_many_pixels: 'Das Bild hat zu viele Pixel.',
    too_many_scans: 'Dieses JPEG ist in zu viele Durchgänge zerlegt. Speichere es neu.',
    too_long: 'Die Aufnahme ist zu lang.',
    storage_quota: 'Dein Speicher reicht dafür nicht. Lösch etwas oder bitte einen Admin um mehr.',
    upload_quota: 'Du hast heute schon 20 GB hochgeladen. Morgen geht es weiter.',
    attachment_unusable: 'Die Datei ist nicht mehr verfügbar. Wähle sie noch einmal aus.',
    processing_failed: 'Die Datei ließ sich nicht verarbeiten.',
  },
  en: {
    upload_failed: 'The upload broke off.',
    upload_incomplete: 'The upload did not arrive in full.',
    file_missing: 'The file is no longer on this device.',
    device_full: 'Nothing could be saved on this device. Check its free space.',
    unreadable: 'The file cannot be opened.',
    unsupported_format:
      'This file format does not work here. Photos can be JPEG, HEIC, PNG, WebP, AVIF, TIFF or RAW, and videos MP4, MOV, MTS, AVI or WebM.',
    broken_file: 'The file is damaged.',
    too_many_pixels: 'The picture has too many pixels.',
    too_many_scans: 'This JPEG is split into too many passes. Save it anew.',
    too_long: 'The recording is too long.',
    storage_quota: 'Your storage has no room for this. Delete something or ask an admin for more.',
    upload_quota: 'You have uploaded 20 GB today. You can go on tomorrow.',
    attachment_unusable: 'The file is no longer available. Choose it again.',
    processing_failed: 'The file could not be processed.',
  },
});
