import { createContext } from 'react';

/** Called when a picture inside has come, for a parent that is drawn only once. */
export const PictureShown = createContext<(() => void) | undefined>(undefined);
