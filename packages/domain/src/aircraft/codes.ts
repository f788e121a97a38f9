import { z } from 'zod';

/** ICAO codes. Any well-formed one passes, since no list is complete. */
export const airlineCode = z.string().regex(/^[A-Z]{3}$/);
export const typeCode = z.string().regex(/^[A-Z0-9]{2,4}$/);
