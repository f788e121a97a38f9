export { entryLink, EntryRow } from './entry-row';
export { LOGBOOK_CHANGES } from './queries';
export { NewForMeBadge, SeenMark } from './seen-it';
