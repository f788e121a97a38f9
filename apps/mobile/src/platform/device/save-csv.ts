import { saveFile } from './files';
import { toast } from './toast';

/** Hands the member a CSV file that the API answers with, or says why not. */
export async function saveCsv(name: string, answer: Promise<Response>) {
  try {
    // As bytes, since reading it as text would drop the mark by which Excel knows UTF-8.
    await saveFile(name, new Uint8Array(await (await answer).arrayBuffer()), 'text/csv');
  } catch (error) {
    toast.error(error);
  }
}
