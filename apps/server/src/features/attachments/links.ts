import { createHmac, timingSafeEqual } from 'node:crypto';
import { API_PATH } from '@spotter/domain/api/endpoint';
import { DAY_MS, MINUTE_MS } from '@spotter/domain/time/units';
import { defineService } from '../../core/context.ts';
import { recent } from '../../core/recent.ts';

const SIGNATURE_LENGTH = 22;
const ORIGINAL_MS = 10 * MINUTE_MS;
const REMEMBERED_LINKS = 20_000;

/**
 * One signed path covers all renditions of a file, and the segments that a playlist names. It stays the same
 * for a day, so that caches work, and lasts one more.
 */
export const fileLinks = defineService(({ settings, clock }) => {
  const today = () => Math.floor(clock.now().getTime() / DAY_MS);
  const sign = (claim: string) =>
    createHmac('sha256', settings.SIGNING_SECRET)
      .update(`file ${claim}`)
      .digest('base64url')
      .slice(0, SIGNATURE_LENGTH);

  function signedUrl(id: string, day: number, withheld: boolean) {
    const claim = `${id}.${day + 1}.${Number(withheld)}`;
    return `${settings.PUBLIC_URL}${API_PATH}/files/${claim}.${sign(claim)}`;
  }

  const links = recent<{ day: number; url: string }>(REMEMBERED_LINKS);

  function isSigned(claim: string, signature = '') {
    const [given, wanted] = [Buffer.from(signature), Buffer.from(sign(claim))];
    return given.length === wanted.length && timingSafeEqual(given, wanted);
  }

  return {
    /** `withheld` marks a link for someone who can see the item although it is hidden: its author or a moderator. */
    baseUrl(id: string, withheld = false) {
      const day = today();
      if (withheld) return signedUrl(id, day, true);
      const known = links.get(id);
      return (known?.day === day ? known : links.keep(id, { day, url: signedUrl(id, day, false) })).url;
    },
    verify(token: string) {
      const [id = '', lastDay, withheld, signature] = token.split('.');
      const valid = isSigned(`${id}.${lastDay}.${withheld}`, signature) && Number(lastDay) >= today();
      return valid ? { id, withheld: withheld === '1' } : null;
    },
    originalUrl(id: string) {
      const claim = `${id}.${clock.now().getTime() + ORIGINAL_MS}`;
      return `${settings.PUBLIC_URL}${API_PATH}/originals/${claim}.${sign(`original ${claim}`)}`;
    },
    /** The file's id, if the token is valid. */
    verifyOriginal(token: string) {
      const [id, end, signature] = token.split('.');
      return isSigned(`original ${id}.${end}`, signature) && Number(end) > clock.now().getTime()
        ? id
        : undefined;
    },
  };
});
