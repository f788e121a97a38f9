import { createReadStream } from 'node:fs';

/** Encoders write about 10. The decoder goes over the whole picture for each, however few bytes it has. */
const MAX_SCANS = 100;
/** The marker, and the high byte of its header's length. Other data holds these by chance once in 16 MB. */
const START_OF_SCAN = Buffer.from([0xff, 0xda, 0x00]);

export async function hasTooManyScans(jpegPath: string) {
  let scans = 0;
  let bytes = Buffer.alloc(0);
  for await (const chunk of createReadStream(jpegPath)) {
    bytes = Buffer.concat([bytes.subarray(1 - START_OF_SCAN.length), chunk]);
    for (let at = bytes.indexOf(START_OF_SCAN); at >= 0; at = bytes.indexOf(START_OF_SCAN, at + 1)) scans++;
    if (scans > MAX_SCANS) return true;
  }
  return false;
}
