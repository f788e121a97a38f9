export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Below this zoom the archive's map shows airports, from it on single entries. */
export const PIN_ZOOM = 9;
export const COARSEST_LEVEL = 5;

/** In degrees. The archive's migration counts entries in these cells. */
export const cellSide = (level: number) => 2 ** (2 * level - 14);

/** The finest grid whose cells are about a pin wide, or more. */
export const levelAt = (zoom: number) => Math.min(COARSEST_LEVEL, Math.max(0, Math.ceil((18.5 - zoom) / 2)));
