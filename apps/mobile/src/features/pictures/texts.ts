import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('pictures', {
  de: { photoBy: 'Foto: {{author}}, {{month}}' },
  en: { photoBy: 'Photo: {{author}}, {{month}}' },
});
