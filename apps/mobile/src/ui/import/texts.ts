import { defineErrorTexts } from '@/platform/language/error-text';
import { defineTexts } from '@/platform/language/texts';

export const useImportTexts = defineTexts('import', {
  de: {
    choose: 'Datei wählen',
    other: 'Andere Datei',
    problems: 'Auffällige Zeilen',
    row: 'Zeile {{line}}',
    skipped: 'Ausgelassen',
    more: '{{count}} weitere zeigen',
    orderTitle: 'Tag oder Monat zuerst?',
    orderQuestion: 'Die Datei lässt es offen. Welcher Tag ist mit „{{example}}“ gemeint?',
  },
  en: {
    choose: 'Choose a file',
    other: 'Another file',
    problems: 'Problem rows',
    row: 'Row {{line}}',
    skipped: 'Left out',
    more: 'Show {{count}} more',
    orderTitle: 'Day or month first?',
    orderQuestion: 'The file leaves it open. Which day does “{{example}}” mean?',
  },
});

defineErrorTexts({
  de: {
    table_empty: 'Die Datei ist leer.',
    table_too_large: 'Die Datei ist zu groß. Teile sie in mehrere auf.',
    table_unreadable: 'Die Datei ist beschädigt oder keine Tabelle. Speichere sie neu als XLSX oder CSV.',
    table_unsupported: 'Dieses Format geht nicht. Speichere die Tabelle ohne Passwort als XLSX oder CSV.',
  },
  en: {
    table_empty: 'The file is empty.',
    table_too_large: 'The file is too large. Split it into several.',
    table_unreadable: 'The file is damaged or not a table. Save it again as XLSX or CSV.',
    table_unsupported: 'This format does not work. Save the table as XLSX or CSV, with no password.',
  },
});
