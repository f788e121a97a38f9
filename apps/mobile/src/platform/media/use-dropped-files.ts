import type { ChosenFile } from './types';

/** Files that are dropped on the page or pasted, which only the web has. True while some hover over it. */
export const useDroppedFiles = (_onFiles: (files: ChosenFile[]) => void): boolean => false;

/** The same with folders, whose listing takes a while. */
export const useDroppedFolder = (_onFolder: (listing: Promise<ChosenFile[]>) => void): boolean => false;
