import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('forecast', {
  de: {
    title: 'Prognose',
    total: '{{cameTrue}} von {{told}} Prognosen der letzten sieben Tage trafen ein.',
    none: 'Noch ist keine Prognose ausgewertet. Sie lernt aus beobachteten Flügen; ältere lädst du auf dem Server mit „legs import“.',
    arr: 'Ankunft, {{hours}} Std. vorher',
    dep: 'Abflug, {{hours}} Std. vorher',
    band: '{{cameTrue}} von {{told}} · gemeldet ab {{threshold}} %',
    percent: '{{value}} %',
    method:
      'Eingetroffen heißt: dieses Flugzeug, höchstens 45 Minuten daneben. Treffen zu wenige ein, steigt die Wahrscheinlichkeit, ab der gemeldet wird.',
    madeAt: 'Zuletzt berechnet: {{time}}',
  },
  en: {
    title: 'Forecast',
    total: '{{cameTrue}} of {{told}} forecasts of the last seven days came true.',
    none: 'No forecast has been scored yet. It learns from observed flights; load older ones on the server with "legs import".',
    arr: 'Arrival, {{hours}} h ahead',
    dep: 'Departure, {{hours}} h ahead',
    band: '{{cameTrue}} of {{told}} · told from {{threshold}}%',
    percent: '{{value}}%',
    method:
      'Came true means that aircraft, within 45 minutes. When too few do, the chance from which a forecast is told goes up.',
    madeAt: 'Last worked out: {{time}}',
  },
});
