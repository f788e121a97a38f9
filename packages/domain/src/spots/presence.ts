/** From the spot to the device's position, and that position's radius of doubt. The position itself is not sent. */
export interface Whereabouts {
  metres?: number;
  accuracy?: number;
}

/** Leaves room for the walk from the car park. */
const CHECK_IN_METRES = 2000;
const ON_SITE_METRES = 250;

export const isTooFar = ({ metres = 0, accuracy = 0 }: Whereabouts) => metres - accuracy > CHECK_IN_METRES;

export const isOnSite = ({ metres = Infinity, accuracy = 0 }: Whereabouts) =>
  metres + accuracy <= ON_SITE_METRES;
