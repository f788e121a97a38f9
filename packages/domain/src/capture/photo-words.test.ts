import sharp from 'sharp';
import { expect, test } from 'vitest';
import { sourceOf } from './capture.ts';
import { readPhoto } from './photo.ts';

const blank = () => sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } });
const wordsIn = async (jpeg: Uint8Array) =>
  (await readPhoto(sourceOf(new Uint8Array(jpeg)), 'image/jpeg')).words;
const sized = (bytes: Buffer, extra = 0) => {
  const size = bytes.length + extra;
  return Buffer.concat([Buffer.from([size >> 8, size & 255]), bytes]);
};

test('the XMP title and keywords and the EXIF description are read, the title first', async () => {
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/">
      <dc:subject><rdf:Bag><rdf:li>Zürich</rdf:li><rdf:li>A340</rdf:li></rdf:Bag></dc:subject>
      <dc:title><rdf:Alt><rdf:li xml:lang="x-default">HB-JMB</rdf:li></rdf:Alt></dc:title>
    </rdf:Description></rdf:RDF></x:xmpmeta>`;
  const jpeg = blank()
    .withXmp(xmp)
    .withExif({ IFD0: { ImageDescription: 'Runway 16' } });
  expect(await wordsIn(await jpeg.jpeg().toBuffer())).toEqual(['HB-JMB', 'Runway 16', 'Zürich, A340']);
});

test('the IPTC caption and keywords are read', async () => {
  const field = (id: number, text: string) =>
    Buffer.concat([Buffer.from([0x1c, 2, id]), sized(Buffer.from(text))]);
  const fields = Buffer.concat([field(25, 'D-ABYT'), field(25, 'FRA'), field(120, 'Retro jet.')]);
  const resource = Buffer.concat([Buffer.from('Photoshop 3.0\x008BIM\x04\x04\0\0\0\0'), sized(fields)]);
  const plain = await blank().jpeg().toBuffer();
  const jpeg = Buffer.concat([
    plain.subarray(0, 2),
    Buffer.from([0xff, 0xed]),
    sized(resource, 2),
    plain.subarray(2),
  ]);
  expect(await wordsIn(jpeg)).toEqual(['Retro jet.', 'D-ABYT, FRA']);
});
