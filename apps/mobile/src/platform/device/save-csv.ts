import { MINUTE_MS } from '@spotter/domain/time/units';
import { withDeadline } from '../server/deadline';
import { saveFile } from './files';
import { toast } from './toast';

/** A long logbook on a weak signal. */
const DOWNLOAD_MS = 10 * MINUTE_MS;

/** Hands the member a CSV file that the API answers with, or says why not. */
export async function saveCsv(name: string, answer: Promise<Response>) {
  try {
    // As bytes, since reading it as text would drop the mark by which Excel knows UTF-8.
    const bytes = await withDeadline(DOWNLOAD_MS, null, async () => (await answer).arrayBuffer());
    await saveFile(name, new Uint8Array(bytes), 'text/csv');
  } catch (error) {
    toast.error(error);
  }
}
