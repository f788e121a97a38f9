import sharp from 'sharp';
import { serveOnLoopback } from './loopback.ts';

interface CommonsFile {
  name: string;
  taken?: string;
  artist?: string;
  licence?: string;
  /** Replaces what `imageinfo` would say. */
  info?: object;
}

const skyBlue = () =>
  sharp({ create: { width: 1280, height: 853, channels: 3, background: '#7fb2e5' } })
    .withExif({ IFD0: { Model: 'A camera' } })
    .jpeg()
    .toBuffer();

/** Wikimedia Commons on loopback: a category's files in the Action API's format 2, and their thumbnails. */
export async function startCommons() {
  const picture = await skyBlue();
  const state = {
    files: {} as Record<string, CommonsFile[]>,
    refusal: undefined as (() => Response) | undefined,
    searched: [] as string[],
    downloaded: [] as string[],
  };

  const pageOf = ({ name, taken, artist = 'Erika Muster', licence = 'CC BY-SA 4.0', info }: CommonsFile) => ({
    ns: 6,
    title: `File:${name}.jpg`,
    imageinfo: [
      {
        mime: 'image/jpeg',
        width: 6000,
        height: 4000,
        thumburl: `${server.url}/thumb/${encodeURIComponent(name)}`,
        descriptionurl: `https://commons.wikimedia.org/wiki/File:${encodeURIComponent(name)}.jpg`,
        extmetadata: {
          Artist: { value: `<a href="//commons.wikimedia.org/wiki/User:X" title="User:X">${artist}</a>` },
          LicenseShortName: { value: licence },
          DateTimeOriginal: taken && { value: taken },
        },
        ...info,
      },
    ],
  });

  const server: Awaited<ReturnType<typeof serveOnLoopback>> = await serveOnLoopback(({ url, headers }) => {
    const { pathname, searchParams } = new URL(url);
    if (!/\(\+\S+\)/.test(headers.get('user-agent') ?? ''))
      return new Response('Name a contact.', { status: 403 });
    if (pathname.startsWith('/thumb/')) {
      state.downloaded.push(decodeURIComponent(pathname.slice('/thumb/'.length)));
      return new Response(pathname.endsWith('damaged') ? 'No picture' : new Uint8Array(picture));
    }
    const registration = searchParams.get('gcmtitle')?.match(/^Category:(.+) \(aircraft\)$/)?.[1] ?? '';
    state.searched.push(registration);
    const pages = state.files[registration]?.map(pageOf);
    return state.refusal?.() ?? Response.json({ batchcomplete: true, query: pages && { pages } });
  });
  return Object.assign(state, { url: `${server.url}/w/api.php`, [Symbol.dispose]: server.stop });
}
