/** The longer side of a photo's copy in the archive, in pixels. */
export const COPY_EDGE = 2560;
export const MAX_COPY_BYTES = 8 * 2 ** 20;
export const MAX_FOLDER_FILES = 200_000;
export const MAX_PHOTOS_AT_ONCE = 250;
export const MAX_IDS_AT_ONCE = 1000;
/** A static display, seen from above. */
export const MAX_AIRCRAFT_IN_PHOTO = 20;
export const MAX_FILE_NAME = 200;
