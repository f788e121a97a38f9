export { ArchivedPhotos } from './archived-photos';
export { entryLink, EntryRow } from './entry-row';
export { SeenMark, useNewMark } from './seen-it';
export { saveEntries } from './queries';
export { unlog } from './unlog';
