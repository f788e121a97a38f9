import type { Point } from '@spotter/domain/api/schemas';
import type { FuelPrices, PlaceCategory, PlaceSource } from '@spotter/domain/places/place';

/** Reaches the spots around the far ends of a large airport's runways. */
export const RADIUS_METRES = 6000;

export interface FoundPlace extends Point {
  sourceId: string;
  category: PlaceCategory;
  name: string;
  /** In OpenStreetMap's `opening_hours` notation. */
  hours?: string;
  /** For a source that gives no hours, but knows this for the moment of asking. */
  openNow?: boolean;
  fee?: boolean;
  charge?: string;
  feeRules?: string;
  customersOnly?: boolean;
  fuel?: Pick<FuelPrices, 'currency' | 'prices'>;
}

export interface Viewpoint extends Point {
  sourceId: string;
  name: string;
}

export interface AirportArea extends Point {
  country: string;
}

export interface PlaceProvider {
  name: PlaceSource;
  /** Null for every country. */
  country: string | null;
  freshMinutes: number;
  /** Everything that the source has around the airport. Throws rather than give a part. */
  read(airport: AirportArea): Promise<FoundPlace[]>;
}
