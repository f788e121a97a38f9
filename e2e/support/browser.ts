import type { BrowserContext, Page } from '@playwright/test';
import { MEMBER_COOKIE } from '@spotter/domain/account/browser-session';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const WIDE = { viewport: { width: 1280, height: 844 }, hasTouch: false };

export const launchOptions = {
  // Found or installed by the launcher.
  executablePath: process.env.CHROMIUM_PATH,
  args: [
    '--enable-unsafe-swiftshader',
    '--autoplay-policy=no-user-gesture-required',
    '--use-fake-device-for-media-stream',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};

export async function signInWithPassword(
  url: string,
  { email, password }: { email: string; password: string },
) {
  const response = await fetch(`${url}/auth/v1/token?grant_type=password`, {
    method: 'POST',
    body: JSON.stringify({ email, password }),
  });
  if (!response.ok) throw new Error(`${email} could not sign in: ${await response.text()}`);
  return (await response.json()) as { access_token: string };
}

/** The browser storage of someone who has signed in. It never looks expired, whatever the browser's clock says. */
export function storageWith(url: string, session: object) {
  const value = JSON.stringify({ ...session, expires_at: Date.parse('2100-01-01') / 1000 });
  const cookie = { name: MEMBER_COOKIE, value: '1', domain: new URL(url).hostname, path: '/', expires: -1 };
  const cookies = [{ ...cookie, httpOnly: false, secure: false, sameSite: 'Lax' as const }];
  return { cookies, origins: [{ origin: url, localStorage: [{ name: 'session', value }] }] };
}

/** Runs in the page. Only `Date` moves, so timers and animations stay real. */
function shiftDate(offsetMs: number) {
  const page = globalThis as unknown as { dateOffsetMs?: number; Date: DateConstructor };
  const isInstalled = page.dateOffsetMs !== undefined;
  page.dateOffsetMs = offsetMs;
  if (isInstalled) return;
  const RealDate = Date;
  const now = () => RealDate.now() + (page.dateOffsetMs ?? 0);
  page.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
    get: (target, name) => (name === 'now' ? now : Reflect.get(target, name)),
  });
}

export async function setBrowserTime(context: BrowserContext, time: Date) {
  const offsetMs = time.getTime() - Date.now();
  await context.addInitScript(shiftDate, offsetMs);
  // A page that is just navigating gets it from the script above.
  await Promise.allSettled(context.pages().map((page) => page.evaluate(shiftDate, offsetMs)));
}

/** Sets the browser's font size for the pages to come. The app follows it as it follows a phone's text size. */
export async function setTextSize(page: Page, percent: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: Math.round((16 * percent) / 100) } });
}

/** Chromium reports each refused or offline request as an error. Journeys cause those on purpose. */
const EXPECTED_ERROR = /^Failed to load resource: (net::|.* status of 4\d\d)|^WebSocket connection to /;

export function watchForErrors(context: BrowserContext, report: (error: string) => void) {
  context.on('weberror', (failure) => report(failure.error().stack || failure.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_ERROR.test(message.text())) {
      report(`${message.text()} (${message.location().url})`);
    }
  });
}
