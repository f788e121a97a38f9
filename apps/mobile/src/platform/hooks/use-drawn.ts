/** A phone draws a screen whole. See the web's twin. */
export const useDrawn = (): boolean => true;
