import type { ChosenFile } from './types';

async function collect(entry: FileSystemEntry, found: ChosenFile[]) {
  if (entry.isFile) {
    // One that cannot be opened goes on empty, and is then listed as unreadable.
    const file = await new Promise<Blob>((resolve) =>
      (entry as FileSystemFileEntry).file(resolve, () => resolve(new Blob())),
    );
    found.push({ name: entry.name, path: entry.fullPath.slice(1), file });
    return;
  }
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  // Chromium gives a hundred at a time.
  for (;;) {
    const some = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    if (some.length === 0) return;
    await Promise.all(some.map((inner) => collect(inner, found)));
  }
}

/** The dropped files and all that lies in the dropped folders. Call it within the event, after which `data` is empty. */
export async function filesBelow(data: DataTransfer) {
  const found: ChosenFile[] = [];
  const listings = Array.from(data.items, (item) => {
    const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
    return entry?.isDirectory ? collect(entry, found) : file && found.push({ name: file.name, file });
  });
  await Promise.all(listings);
  return found;
}
