import { defineFormat, recordStore } from '@/platform/storage/record-store';

/** An import that was begun on this device. The same folder goes on under its id, so that one undo takes all of it. */
interface Unfinished {
  id: string;
  folderName: string;
}

const format = defineFormat<Unfinished>('folder-imports', []);

export const unfinishedImports = (memberId: string) => recordStore(format, memberId);
