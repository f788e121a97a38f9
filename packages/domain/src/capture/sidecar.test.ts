import { expect, test } from 'vitest';
import { sourceOf } from './capture.ts';
import { readSidecar } from './photo.ts';

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/">
    <dc:subject><rdf:Bag><rdf:li>HB-JMJ</rdf:li><rdf:li>Zürich</rdf:li></rdf:Bag></dc:subject>
  </rdf:Description></rdf:RDF></x:xmpmeta>`;

test.each([
  ['nothing', XMP],
  ['an XML declaration', `\uFEFF<?xml version="1.0" encoding="UTF-8"?>\n${XMP}\n`],
  [
    "a packet's header",
    `<?xpacket begin='\uFEFF' id='W5M0MpCehiHzreSzNTczkc9d'?>\n${XMP}\n<?xpacket end='w'?>`,
  ],
])('a sidecar that starts with %s gives its keywords', async (_, text) => {
  expect(await readSidecar(sourceOf(new TextEncoder().encode(text)))).toEqual(['HB-JMJ, Zürich']);
});
