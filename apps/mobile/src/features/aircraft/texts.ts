import { defineErrorTexts } from '@/platform/language/error-text';
import { defineTexts } from '@/platform/language/texts';

export const usePickerTexts = defineTexts('aircraft', {
  de: {
    example: 'z. B. D-ABYT',
    registration: 'Kennung',
    airline: 'Airline',
    type: 'Typ',
    airportSearch: 'Stadt, Name oder Code',
    airlineSearch: 'Name oder Code',
    typeSearch: 'Modell oder Code, etwa A380',
    nothingFound: 'Nichts gefunden. Versuch eine andere Schreibweise oder den Code.',
    clear: '{{label}} leeren',
    remove: '{{name}} entfernen',
    closed: 'geschlossen',
    family: 'Alle Versionen',
    allAirports: 'Alle Flughäfen',
    addAirport: 'Flughafen hinzufügen',
  },
  en: {
    example: 'e.g. D-ABYT',
    registration: 'Registration',
    airline: 'Airline',
    type: 'Type',
    airportSearch: 'City, name or code',
    airlineSearch: 'Name or code',
    typeSearch: 'Model or code, such as A380',
    nothingFound: 'Nothing found. Try another spelling or the code.',
    clear: 'Clear {{label}}',
    remove: 'Remove {{name}}',
    closed: 'closed',
    family: 'All versions',
    allAirports: 'All airports',
    addAirport: 'Add airport',
  },
});

defineErrorTexts({
  de: { invalid_registration: 'Das ist keine Kennung. Beispiel: D-ABYT' },
  en: { invalid_registration: 'That is not a registration. Example: D-ABYT' },
});
