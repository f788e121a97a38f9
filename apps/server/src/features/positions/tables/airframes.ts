import { unzipSync } from 'fflate';
import type { Db } from '../../../core/database/connect.ts';
import { importAirframes } from '../../aircraft/jobs.ts';

const AIRCRAFT_FILE = /(^|\/)aircraft\/schema-01\/.+\.csv$/;
const MAX_UNPACKED_BYTES = 100 * 2 ** 20;

/** From the zip file of standing-data, which spreads its aircraft over a few thousand files. */
export async function saveAirframes(tx: Db, zip: Uint8Array) {
  let bytes = 0;
  const files = unzipSync(zip, {
    filter({ name, originalSize }) {
      if (!AIRCRAFT_FILE.test(name)) return false;
      if ((bytes += originalSize) > MAX_UNPACKED_BYTES) throw new Error('The airframe table is too large.');
      return true;
    },
  });
  const tables = Object.values(files).map((file) => new TextDecoder().decode(file));
  if ((await importAirframes(tx, tables)) === 0) throw new Error('The answer is not a table of airframes.');
}
