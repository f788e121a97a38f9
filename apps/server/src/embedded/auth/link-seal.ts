import { createHmac, timingSafeEqual } from 'node:crypto';

// A link's token is only a hash of the address and the six-digit code. Guessing it would get around
// the limit on guesses per address, so each link also carries a seal that only this server can make.
const sealed = (token: string, secret: string) =>
  `${token}.${createHmac('sha256', secret).update(`link ${token}`).digest('base64url')}`;

export const sealLinks = (text: string | undefined, secret: string) =>
  text?.replace(/(?<=\/auth\/v1\/verify\?token=)\w+/g, (token) => sealed(token, secret));

/** The token within, or nothing where the seal is wrong. */
export function unseal(sealedToken: string, secret: string) {
  const [token = ''] = sealedToken.split('.');
  const [given, wanted] = [Buffer.from(sealedToken), Buffer.from(sealed(token, secret))];
  return given.length === wanted.length && timingSafeEqual(given, wanted) ? token : undefined;
}
