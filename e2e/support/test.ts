import { randomUUID } from 'node:crypto';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createApiClient, type ApiClient } from '@spotter/domain/api/client';
import { TIP_AREAS } from '@spotter/domain/onboarding/progress';
import { createAccount } from '../../apps/server/src/embedded/auth/accounts.ts';
import { TWO_DAYS_AGO } from '../../apps/server/src/testing/members.ts';
import type { MemberTraits } from '../../apps/server/src/testing/members.ts';
import { setBrowserTime, signInWithPassword, storageWith, watchForErrors } from './browser.ts';
import { startCommunity, type CommunityOptions } from './community.ts';

export { expect };

type Community = Awaited<ReturnType<typeof startCommunity>>;
type Span = Parameters<Community['clock']['advance']>[0];

export interface Server extends Community {
  /** Moves the clocks of the server and of every browser. */
  moveClock(to: string | Date | Span): Promise<void>;
}

export interface Member {
  id: string;
  email: string;
  password: string;
  displayName: string;
  api: ApiClient;
  /** Blank until the test goes somewhere. */
  page: Page;
}

interface Fixtures {
  community: CommunityOptions;
  /** Errors in any browser. They fail the test; one that expects some takes them out. */
  browserErrors: string[];
  browsers: Set<BrowserContext>;
  server: Server;
  watch(context: BrowserContext): Promise<BrowserContext>;
  /** A new member, signed in, in a browser of their own. */
  member(traits?: MemberTraits, browser?: BrowserContextOptions): Promise<Member>;
}

const LOCALES = { de: 'de-DE', en: 'en-GB' };
const PASSWORD = 'a test password';

export const test = base.extend<Fixtures>({
  community: [{}, { option: true }],
  locale: LOCALES.de,
  timezoneId: 'Europe/Berlin',
  serviceWorkers: 'block',

  browsers: ({}, use) => use(new Set()),

  server: async ({ community, browsers }, use) => {
    const server = await startCommunity(community);
    async function moveClock(to: string | Date | Span) {
      if (typeof to === 'string' || to instanceof Date) server.clock.set(to);
      else server.clock.advance(to);
      await Promise.all([...browsers].map((context) => setBrowserTime(context, server.clock.now())));
    }
    await use({ ...server, moveClock });
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  browserErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'errors in the browser').toEqual([]);
  },

  watch: ({ server, browsers, browserErrors }, use) =>
    use(async (context) => {
      browsers.add(context.on('close', () => browsers.delete(context)));
      watchForErrors(context, (error) => browserErrors.push(error));
      await setBrowserTime(context, server.clock.now());
      return context;
    }),

  context: async ({ context, watch }, use) => use(await watch(context)),

  member: async ({ server, browser, watch }, use) => {
    const opened: BrowserContext[] = [];
    await use(async ({ premium, ...traits } = {}, options = {}) => {
      const account = { email: `${randomUUID().slice(0, 8)}@members.example`, password: PASSWORD };
      const id = await createAccount(server.db, { ...account, cost: 4, acceptedTerms: true });
      const { displayName, language } = await server.db
        .updateTable('profiles')
        .set({ premiumUntil: premium ? '2100-01-01T00:00:00Z' : null, createdAt: TWO_DAYS_AGO, ...traits })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();

      // Tips and first steps would move and cover what a journey taps. Whoever signs up in the browser gets them.
      const marks = ['skipped', ...TIP_AREAS.map((area) => `tip:${area}`)];
      await server.db
        .insertInto('onboardingMarks')
        .values(marks.map((mark) => ({ userId: id, mark })))
        .execute();

      const session = await signInWithPassword(server.url, account);
      const authorization = `Bearer ${session.access_token}`;
      const api = createApiClient((path, init) =>
        fetch(server.url + path, { ...init, headers: { ...init.headers, authorization } }),
      );
      const context = await browser.newContext({
        locale: LOCALES[language],
        storageState: storageWith(server.url, session),
        permissions: options.geolocation ? ['geolocation'] : [],
        ...options,
      });
      opened.push(await watch(context));
      return { id, ...account, displayName, api, page: await context.newPage() };
    });
    await Promise.all(opened.map((context) => context.close()));
  },
});
