import { plainImage } from '../apps/server/src/testing/media.ts';
import { compose, onlyPost, pressPublish } from './support/composer.ts';
import { expect, test } from './support/test.ts';

test("the composer takes registration, airport and date from a photo's name and keywords", async ({
  member,
}) => {
  const anna = await member();
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/">
      <dc:subject><rdf:Bag><rdf:li>Retro</rdf:li><rdf:li>FRA</rdf:li></rdf:Bag></dc:subject>
    </rdf:Description></rdf:RDF></x:xmpmeta>`;
  const buffer = await plainImage(600, 400).withXmp(xmp).jpeg().toBuffer();

  await compose(anna.page, { name: 'D-ABYT 30.08.2015.jpg', mimeType: 'image/jpeg', buffer });
  await expect(anna.page.getByLabel('Kennung')).toHaveValue('D-ABYT');
  await pressPublish(anna.page);
  await onlyPost(anna);
  expect((await anna.api('GET /logbook/entries')).items).toMatchObject([
    { registration: 'D-ABYT', airport: 'FRA', day: '2015-08-30' },
  ]);
});
