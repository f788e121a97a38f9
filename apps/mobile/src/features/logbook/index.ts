export { entryLink, EntryRow } from './entry-row';
export { LOGBOOK_VIEWS } from './queries';
export { SeenMark, useNewMark } from './seen-it';
