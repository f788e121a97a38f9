export { entryLink, EntryRow } from './entry-row';
export { LOGBOOK_VIEWS } from './queries';
export { NewForMeLead, SeenMark } from './seen-it';
