import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ChosenFile } from '../media/types';

/** Hands a file to the member: the share sheet on phones, a download on the web. */
export async function saveFile(name: string, content: string | Uint8Array, mimeType: string) {
  const file = new File(Paths.cache, name.replaceAll('/', '-'));
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export async function pickFile(): Promise<ChosenFile | undefined> {
  const asset = (await getDocumentAsync()).assets?.[0];
  return asset && { name: asset.name, file: asset.uri };
}
