import { TABLE_LIMITS, tooLarge } from '@spotter/domain/table/table-error';
import { pickFile } from '@/platform/files';

/** Refuses a huge file before it is loaded. */
export async function pickTable() {
  const file = await pickFile();
  if (file && file.size > TABLE_LIMITS.bytes) throw tooLarge(TABLE_LIMITS.bytes / 2 ** 20, 'MB');
  return file && { name: file.name, bytes: await file.bytes() };
}
