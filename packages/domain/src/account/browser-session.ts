/** Where a device keeps its session. */
export const SESSION_KEY = 'session';

/** Tells the server to answer a shared link with the app, and not with its public page. It grants nothing. */
export const MEMBER_COOKIE = 'member';

const YEAR_SECONDS = 365 * 24 * 3600;

export const memberCookie = (isMember: boolean) =>
  `${MEMBER_COOKIE}=1; path=/; samesite=lax; max-age=${isMember ? YEAR_SECONDS : 0}`;
