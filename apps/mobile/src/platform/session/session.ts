import AsyncStorage from '@react-native-async-storage/async-storage';
import { SESSION_KEY } from '@spotter/domain/account/browser-session';
import type { Session } from '@supabase/supabase-js';
import { create } from 'zustand';
import { clearCache, openCache } from '../data/query-client';
import { isOnline, reportUnreachable, unlessOffline, whenOnline } from '../server/online';
import { getSupabase } from '../server/supabase';
import { clearPictureCache } from '../storage/picture-cache';
import { markBrowser } from './member-cookie';
import { sessionStorage } from './session-storage';

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  userId?: string;
  email?: string;
  /** The member signed out, so the next sign-in does not lead back to their screen. */
  leftByChoice?: boolean;
}

export interface SignOutStep {
  /** A sentence on what would be lost, or nothing. The member is asked first. */
  warning?: () => string | undefined | Promise<string | undefined>;
  /** Runs while the API can still be called. */
  beforeSignOut?: () => unknown;
  /** Removes the member's data from the device. Also runs before another member takes the device over. */
  cleanUp?: () => unknown;
}

const OWNER_KEY = 'device-owner';
const steps = new Set<SignOutStep>();

export const useSession = create<SessionState>(() => ({ status: 'loading' }));

/** Call it at the top of a module that the root layout loads. */
export function onSignOut(step: SignOutStep) {
  steps.add(step);
}

const runSteps = (name: 'beforeSignOut' | 'cleanUp') =>
  Promise.allSettled([...steps].map(async (step) => step[name]?.()));

async function forgetOwner() {
  await runSteps('cleanUp');
  await Promise.allSettled([clearCache(), clearPictureCache(), AsyncStorage.removeItem(OWNER_KEY)]);
}

async function isAnothersDevice(userId: string) {
  const owner = await AsyncStorage.getItem(OWNER_KEY);
  return !!owner && owner !== userId;
}

async function enter({ user }: Session) {
  const { userId } = useSession.getState();
  if (userId !== user.id) {
    if (userId) useSession.setState({ status: 'loading' }, true);
    if (await isAnothersDevice(user.id)) await forgetOwner();
    // Another browser tab has cleared the device, but not this one's memory.
    else if (userId) await clearCache();
    await AsyncStorage.setItem(OWNER_KEY, user.id);
    await openCache(user.id);
  }
  markBrowser(true);
  useSession.setState({ status: 'signedIn', userId: user.id, email: user.email }, true);
}

// Unsent work survives a session that the server ended, since the same member usually signs in again.
async function leave() {
  const wasSignedIn = useSession.getState().status === 'signedIn';
  markBrowser(false);
  useSession.setState({ status: 'signedOut', userId: undefined, email: undefined });
  if (wasSignedIn) await clearCache();
}

let changes: Promise<unknown> = Promise.resolve();
const inTurn = (change: () => Promise<unknown>) => (changes = changes.then(change).catch(console.error));

/** Resolves once `useSession` shows what supabase-js has just reported. */
export const sessionSettled = () => changes;

async function followAuth() {
  try {
    (await getSupabase()).auth.onAuthStateChange((event, session) => {
      if (session) void inTurn(() => enter(session));
      else if (event === 'SIGNED_OUT') void inTurn(leave);
    });
  } catch {
    reportUnreachable();
    void whenOnline().then(followAuth);
  }
}

const storedSession = (): Promise<Session | null> =>
  sessionStorage
    .getItem(SESSION_KEY)
    .then((text) => JSON.parse(text ?? 'null'))
    .catch(() => null);

/** May run ahead of `startSession`, before the sign-out steps are known. So it takes no device over. */
export function resumeSession() {
  return inTurn(async () => {
    const stored = await storedSession();
    if (stored?.user && !(await isAnothersDevice(stored.user.id))) await enter(stored);
  });
}

/** The stored session counts at once, so the app opens without a network and with an expired token. */
export function startSession() {
  void inTurn(async () => {
    const stored = await storedSession();
    await (stored?.user ? enter(stored) : leave());
  });
  void followAuth();
}

export async function signOutWarnings() {
  const warnings = await Promise.all([...steps].map((step) => step.warning?.()));
  return warnings.filter((warning) => warning !== undefined);
}

export async function signOut() {
  await runSteps('beforeSignOut');
  useSession.setState({ leftByChoice: true });
  // Without a network the session cannot be revoked, only forgotten.
  if (isOnline())
    await unlessOffline((await getSupabase()).auth.signOut({ scope: 'local' })).catch(console.warn);
  await sessionStorage.removeItem(SESSION_KEY);
  await inTurn(async () => {
    await leave();
    await forgetOwner();
  });
}
