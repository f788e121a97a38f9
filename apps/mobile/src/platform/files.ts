import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DeviceFile } from './storage/types';

export interface PickedFile {
  name: string;
  size: number;
  /** For an upload, which must not hold a large file in memory. */
  content: DeviceFile;
  bytes: () => Promise<Uint8Array>;
}

/** Hands a file to the member: the share sheet on phones, a download on the web. */
export async function saveFile(name: string, content: string | Uint8Array, mimeType: string) {
  const file = new File(Paths.cache, name.replaceAll('/', '-'));
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, content: asset.uri, bytes: () => file.bytes() };
}
