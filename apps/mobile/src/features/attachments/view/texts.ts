import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('attachment-view', {
  de: {
    photo: 'Foto',
    photoOf: 'Foto {{number}} von {{total}}',
    previous: 'Voriges Foto',
    next: 'Nächstes Foto',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    playVideo: 'Video abspielen',
    play: 'Abspielen',
    pause: 'Pause',
    cannotPlay: 'Das lässt sich gerade nicht abspielen.',
    processing: 'Wird verarbeitet',
    failed: 'Diese Datei lässt sich nicht anzeigen.',
  },
  en: {
    photo: 'Photo',
    photoOf: 'Photo {{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    playVideo: 'Play video',
    play: 'Play',
    pause: 'Pause',
    cannotPlay: 'This cannot be played right now.',
    processing: 'Processing',
    failed: 'This file cannot be shown.',
  },
});
