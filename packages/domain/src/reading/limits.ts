/** The longer side, in pixels, at which a picture is read. */
export const FRAME_EDGE = 2560;
export const MAX_FRAME_BYTES = 3 * 2 ** 20;
