import { spelledDays } from '@spotter/domain/table/dates';
import { DomUtils, parseDocument } from 'htmlparser2';
import { z } from 'zod';
import type { Settings } from '../../core/settings/index.ts';
import { fetchBytes, fetchJson, userAgent } from '../fetch-json.ts';
import type { FoundPhoto, PhotoSource } from './source.ts';

const FREE_LICENCE = /^(CC0|CC BY(-SA)? \d|Public domain)/i;
const NO_OUTSIDE_VIEW =
  /\b(cabin|kabine|cockpit|flight ?deck|interior|seats?|galley|wing ?view|winglet|engines?|triebwerk|landing gear|fahrwerk|model|modell)\b/i;
const SHAPE = { narrowest: 1.2, widest: 2.4 };

const field = z.object({ value: z.string() }).optional();
const file = z.object({
  title: z.string(),
  imageinfo: z.tuple([
    z.object({
      mime: z.literal('image/jpeg'),
      width: z.number(),
      height: z.number(),
      thumburl: z.url({ protocol: /^https?$/ }),
      descriptionurl: z.url({ protocol: /^https$/ }),
      extmetadata: z.object({
        Artist: field,
        Attribution: field,
        LicenseShortName: field,
        DateTimeOriginal: field,
      }),
    }),
  ]),
});
const answer = z.object({
  error: z.object({ code: z.string() }).optional(),
  query: z.object({ pages: z.array(z.unknown()) }).optional(),
});

/** The description's fields are HTML. */
const textOf = (html = '') =>
  DomUtils.textContent(parseDocument(html))
    .replace(/[\s\0]+/g, ' ')
    .trim();

/** Only a whole date counts, and an upload's says nothing of the paint. */
function dayOf(written: string) {
  if (/upload|before|circa/i.test(written)) return undefined;
  const date = written.match(/\d{4}-\d\d-\d\d/) ?? written.match(/\d{1,2} [a-z]+ \d{4}/i);
  return date && spelledDays(date[0], new Date().getUTCFullYear())[0];
}

function toPhoto(page: unknown): FoundPhoto | [] {
  const { data } = file.safeParse(page);
  if (!data || NO_OUTSIDE_VIEW.test(data.title)) return [];
  const [{ width, height, thumburl, descriptionurl, extmetadata: about }] = data.imageinfo;
  // An author may ask for a credit in particular words.
  const author = textOf((about.Attribution ?? about.Artist)?.value).slice(0, 200);
  const licence = textOf(about.LicenseShortName?.value).slice(0, 60);
  const takenOn = dayOf(textOf(about.DateTimeOriginal?.value));
  const fitsFrame = width / height >= SHAPE.narrowest && width / height <= SHAPE.widest;
  if (!author || !takenOn || !fitsFrame || !FREE_LICENCE.test(licence)) return [];
  return { pageUrl: descriptionurl, fileUrl: thumburl, author, licence, takenOn };
}

export function wikimediaCommons(settings: Settings): PhotoSource {
  const api = new URL(settings.COMMONS_URL);
  const headers = { 'user-agent': userAgent(settings) };
  const isOwnFile = ({ fileUrl }: FoundPhoto) => {
    const { origin } = new URL(fileUrl);
    return origin === api.origin || /^https:\/\/\w+\.wikimedia\.org$/.test(origin);
  };
  return {
    async search(registration) {
      const question = new URLSearchParams({
        action: 'query',
        format: 'json',
        formatversion: '2',
        generator: 'categorymembers',
        gcmtitle: `Category:${registration} (aircraft)`,
        gcmtype: 'file',
        // The latest additions. Sorted like this, the type is ignored, so the namespace says it again.
        gcmsort: 'timestamp',
        gcmdir: 'desc',
        gcmnamespace: '6',
        gcmlimit: '50',
        prop: 'imageinfo',
        iiprop: 'url|size|mime|extmetadata',
        iiurlwidth: '1280',
        iiextmetadatafilter: 'Artist|Attribution|LicenseShortName|DateTimeOriginal',
        iiextmetadatalanguage: 'en',
      });
      const { error, query } = await fetchJson(`${api}?${question}`, answer, { headers, megabytes: 4 });
      // Its errors come with status 200.
      if (error) throw new Error(`Commons refused the search: ${error.code}`);
      return (query?.pages ?? [])
        .flatMap(toPhoto)
        .filter(isOwnFile)
        .sort((a, b) => b.takenOn.localeCompare(a.takenOn));
    },
    download: ({ fileUrl }) => fetchBytes(fileUrl, { headers, megabytes: 8, redirect: 'error' }),
  };
}
