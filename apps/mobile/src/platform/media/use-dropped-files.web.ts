import { useEffect, useEffectEvent, useState } from 'react';
import { filesBelow } from './dropped-folder.web';
import type { ChosenFile } from './types';

function useDrop(onDrop: (data: DataTransfer) => void) {
  const [isHovering, setHovering] = useState(false);

  const take = useEffectEvent((event: Event, data: DataTransfer | null) => {
    setHovering(false);
    if (!data?.files.length) return;
    event.preventDefault();
    onDrop(data);
  });

  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal };
    const hover = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setHovering(true);
    };
    document.addEventListener('dragover', hover, options);
    document.addEventListener('dragleave', (event) => setHovering(event.relatedTarget !== null), options);
    document.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
    document.addEventListener('paste', (event) => take(event, event.clipboardData), options);
    return () => listening.abort();
  }, []);

  return isHovering;
}

export const useDroppedFiles = (onFiles: (files: ChosenFile[]) => void) =>
  useDrop((data) => onFiles(Array.from(data.files, (file) => ({ name: file.name, file }))));

export const useDroppedFolder = (onFolder: (listing: Promise<ChosenFile[]>) => void) =>
  useDrop((data) => onFolder(filesBelow(data)));
