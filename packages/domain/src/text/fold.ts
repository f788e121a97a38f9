/** Makes spellings of a name comparable: "Zürich", "Zuerich" and "zurich" all become "zurich". */
export const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** Also ignores where the words break, as in "Sun Express" and "SunExpress". */
export const foldTight = (text: string) => fold(text.replace(/[\s\-./_']+/g, '')).replace(/ /g, '');
