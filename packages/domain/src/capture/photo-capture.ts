import type { ExpandedTags } from 'exifreader';
import { parseOffset, parseWallClock, pointOf, type Capture } from './capture.ts';

const textOf = (tag: { value: unknown } | undefined) =>
  typeof tag?.value === 'string' ? tag.value : undefined;

/** XMP writes "50,2.4N" or "50,2,24N". */
function degreesOf(text = '') {
  const [, degrees, minutes, seconds = 0, side] = /^(\d+),([\d.]+)(?:,([\d.]+))?([NSEW])$/.exec(text) ?? [];
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return side ? size * ('SW'.includes(side) ? -1 : 1) : null;
}

/** From EXIF, or from XMP, which is all that some editors keep. */
export function captureOf({ exif, gps, xmp }: ExpandedTags): Capture {
  const times = [
    [exif?.DateTimeOriginal?.description, exif?.OffsetTimeOriginal?.description],
    ...[xmp?.DateTimeOriginal, xmp?.DateCreated].map((tag) => [textOf(tag), textOf(tag)]),
  ];
  const [time, offset] = times.find(([text]) => parseWallClock(text)) ?? [];
  return {
    takenAt: parseWallClock(time),
    offsetMinutes: parseOffset(offset),
    point:
      pointOf(gps?.Latitude, gps?.Longitude) ??
      pointOf(degreesOf(textOf(xmp?.GPSLatitude)), degreesOf(textOf(xmp?.GPSLongitude))),
  };
}
