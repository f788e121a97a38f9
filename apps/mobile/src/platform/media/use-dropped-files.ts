import type { ChosenFile } from './types';

/** Files that are dropped on the page or pasted, which only the web has. True while some hover over it. */
export const useDroppedFiles = (_onFiles: (files: ChosenFile[]) => void): boolean => false;
