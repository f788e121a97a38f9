import { MINUTE_MS } from '@spotter/domain/time/units';
import { getDocumentAsync } from 'expo-document-picker';
import type { ChosenFile } from '../media/types';

export async function saveFile(name: string, content: string | Uint8Array, mimeType: string) {
  const url = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(url), MINUTE_MS);
}

export async function pickFile(): Promise<ChosenFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { name: file.name, file };
}
