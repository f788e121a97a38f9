import type { libraryPlace as phonePlace } from './library-place';

/** A browser has only the file. */
export const libraryPlace: typeof phonePlace = async () => null;
