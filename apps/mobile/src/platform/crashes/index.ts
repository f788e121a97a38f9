import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApiClient } from '@spotter/domain/api/client';
import { describeError } from '@spotter/domain/crashes/describe';
import type { CrashReport } from '@spotter/domain/crashes/endpoints';
import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { fetchInTime } from '../server/deadline';
import { onOnlineChange } from '../server/online';
import { getServerConfig } from '../server/server-config';
import { build } from '../updates/build';
import { onUncaught } from './uncaught';

const STORAGE_KEY = 'crash-reports';
const MAX_REPORTS = 5;
/** A refusal, or a part of the app that a poor signal kept from loading. */
const NO_FAULTS = ['ApiError', 'AsyncRequireError', 'AbortError'];

/** Without the member's token, so that a report cannot be tied to them. */
const anonymousApi = createApiClient(async (path, init) => {
  const { supabaseUrl, publishableKey } = await getServerConfig();
  return fetchInTime(supabaseUrl + path, { ...init, headers: { ...init.headers, apikey: publishableKey } });
});

let screen = '';
let reported = 0;
let lastChange: Promise<unknown> = Promise.resolve();

/** Takes turns, and gives the reports from before. Reporting must never be the next error. */
function changeUnsent(change: (reports: CrashReport[]) => CrashReport[]) {
  const changed = lastChange.then(async () => {
    const before: CrashReport[] = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(change(before).slice(-MAX_REPORTS)));
    return before;
  });
  return (lastChange = changed.catch(() => [])) as Promise<CrashReport[]>;
}

const keep = (report: CrashReport) => changeUnsent((reports) => [...reports, report]);

async function sendUnsent() {
  for (const body of await changeUnsent(() => []))
    await anonymousApi('POST /crashes', { body }).catch(({ code }) => code || keep(body));
}

async function store(error: unknown, fatal: boolean) {
  const described = describeError(error);
  if (NO_FAULTS.includes(described.name) || ++reported > MAX_REPORTS) return;
  await keep({ ...described, fatal, build, screen, platform: Platform.OS as CrashReport['platform'] });
}

/** For an error that has taken a screen down. */
export const reportCrash = (error: unknown) => store(error, true).then(sendUnsent);

/** A report of an error that ends the app goes with the next start. */
export function startCrashReports() {
  onUncaught((error, fatal) => store(error, fatal).then(() => void (fatal || sendUnsent())));
  onOnlineChange((online) => online && sendUnsent());
  void sendUnsent();
}

/** Notes the route's pattern, which holds no id. */
export function NoteScreenForCrashes() {
  const pattern = useSegments().join('/');
  useEffect(() => {
    screen = pattern;
  }, [pattern]);
  return null;
}
