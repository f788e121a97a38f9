export { entryLink, EntryRow } from './entry-row';
export { LOGBOOK_CHANGES } from './queries';
export { NewForMeLead, SeenMark } from './seen-it';
