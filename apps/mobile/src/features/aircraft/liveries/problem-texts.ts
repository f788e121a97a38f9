import { LIVERY_PROBLEMS } from '@spotter/domain/aircraft/livery-file';
import { defineTexts } from '@/platform/language/texts';

export const useProblemTexts = defineTexts('livery-problems', {
  de: {
    registration: '„{{value}}“ ist keine Kennung.',
    name: 'Der Name fehlt oder ist zu lang.',
    date: '„{{value}}“ ist kein Datum.',
    period: 'Der letzte Tag liegt vor dem ersten.',
    repeated: '{{value}} steht für dieselbe Zeit zweimal in der Datei.',
    overflow: 'Die Zeile hat mehr Zellen als die Kopfzeile.',
    airline: 'Die Airline „{{value}}“ ist unbekannt und bleibt leer.',
    type: 'Der Typ „{{value}}“ ist unbekannt und bleibt leer.',
    kind: 'Die Art „{{value}}“ ist unbekannt und bleibt leer.',
  },
  en: LIVERY_PROBLEMS,
});
