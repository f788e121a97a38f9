import { TABLE_LIMITS, tooLarge } from '@spotter/domain/table/table-error';
import { pickFile } from '@/platform/device/files';
import type { ChosenFile } from '@/platform/media/types';
import { bytesOf } from '@/platform/storage/device-file';

/** Refuses a huge file before it is loaded. */
export async function loadTable({ name, file }: ChosenFile) {
  const source = bytesOf(file);
  if (source.size > TABLE_LIMITS.bytes) throw tooLarge(TABLE_LIMITS.bytes / 2 ** 20, 'MB');
  return { name, bytes: await source.read(0, source.size) };
}

export async function pickTable() {
  const chosen = await pickFile();
  return chosen && loadTable(chosen);
}
