import { giphy } from '@spotter/domain/chat/giphy';
import { HOUR_MS } from '@spotter/domain/time/units';
import { z } from 'zod';
import { backupAge } from '../backup/age.ts';
import type { Context } from '../core/context.ts';
import { smtpTransport } from '../embedded/auth/mailer.ts';
import { flightSources } from '../features/sightings/jobs.ts';
import { chatCarrier } from '../services/chat/index.ts';
import { fetchJson } from '../services/fetch-json.ts';
import type { FlightSource } from '../services/flights/source.ts';
import { photoSource } from '../services/pictures/index.ts';
import { googleSearch, placeProviders } from '../services/places/index.ts';
import { streamPlatform } from '../services/streams/index.ts';
import { outlookSource, weatherSource } from '../services/weather/index.ts';
import {
  databaseVersion,
  diskRoom,
  ffmpegEncoders,
  hostAnswers,
  jobBacklog,
  mediaRoundTrip,
} from './probes.ts';

/** The probe tells what it found, or throws what is wrong. */
export type Provider = [name: string, probe?: () => Promise<string>];
/** What is not turned on is left out as a falsy entry. */
type Providers = (Provider | false | '' | null | undefined)[];

const FRANKFURT = { lat: 50.033, lng: 8.571, country: 'DE' };
const VIENNA = { lat: 48.11, lng: 16.57, country: 'AT' };

async function readBoard(source: FlightSource, airport: string, now: Date) {
  const to = new Date(now.getTime() + 12 * HOUR_MS);
  const { flights, problems = [] } = await source.read({ airports: [airport], now, from: now, to });
  if (flights.length === 0 && problems.length > 0) throw new Error(problems.join(' '));
  return [`${flights.length} flights at ${airport}.`, ...problems.slice(0, 3)].join(' ');
}

/** Who serves each capability under the present settings. */
export function capabilities(context: Context): Record<string, Providers> {
  const { settings, use, clock } = context;
  const { SUPABASE_URL, SMTP_URL, GIPHY_KEY } = settings;
  const [weather, outlook, google] = [use(weatherSource), use(outlookSource), use(googleSearch)];
  const [twilio, youTube, commons] = [use(chatCarrier), use(streamPlatform), use(photoSource)];

  async function hostedAuth() {
    const headers = { apikey: String(settings.SUPABASE_PUBLISHABLE_KEY) };
    await fetchJson(`${SUPABASE_URL}/auth/v1/settings`, z.object({}), { headers });
    return 'took the publishable key';
  }

  async function smtp() {
    await (await smtpTransport(String(SMTP_URL))).verify();
    return 'accepted the connection; nothing was sent';
  }

  // prettier-ignore
  return {
    Database: [['PostgreSQL', () => databaseVersion(context)]],
    Jobs: [['pg-boss', () => jobBacklog(context)]],
    'Sign-in': [SUPABASE_URL ? ['Supabase Auth', hostedAuth] : ['embedded']],
    Mail: [SUPABASE_URL ? ['Supabase Auth'] : SMTP_URL ? ['SMTP', smtp] : ['printed in the terminal']],
    'Live updates': [[SUPABASE_URL ? 'Supabase Realtime' : 'embedded']],
    Media: [[settings.GCS_BUCKET ? 'Google Cloud Storage' : 'disk', () => mediaRoundTrip(context)]],
    Disk: [['data folder', () => diskRoom(context)]],
    Backups: [[settings.BACKUP_DIR ? 'nightly' : 'by hand', () => backupAge(context)]],
    Video: [['ffmpeg', ffmpegEncoders]],
    Push: [['inbox'], ['Web Push'], ['Expo'], settings.MOENGAGE_WORKSPACE_ID && ['MoEngage', () => hostAnswers(settings.MOENGAGE_PUSH_URL)]],
    Premium: [['granted by admins'], settings.NAMI_WEBHOOK_SECRET && ['Nami webhook']],
    Flights: use(flightSources).map((source) => [
      source.name,
      () => readBoard(source, settings.SCAN_AIRPORTS?.[0] ?? 'FRA', clock.now()),
    ]),
    Chat: [twilio ? ['Twilio', () => twilio.probe().then(() => 'took the key')] : ['Realtime']],
    GIFs: [['files'], GIPHY_KEY && ['GIPHY', async () => `${(await giphy(GIPHY_KEY).search('', 'de')).length} GIFs`]],
    'Live state': [['set by an admin'], youTube && ['YouTube', async () => `${(await youTube.latestVideoIds()).length} videos`]],
    'AI spotter': [settings.REPLICATE_TOKEN && ['Replicate', () => hostAnswers(settings.REPLICATE_URL)]],
    Weather: [
      weather && ['aviationweather.gov', async () => `${(await weather.read(['EDDF'])).size} report`],
      outlook && ['MET Norway', async () => `${(await outlook.read(FRANKFURT, null)).periods?.length} periods`],
    ],
    'Aircraft photos': [['members'], commons && ['Wikimedia Commons', async () => `${(await commons.search('D-ABYT')).length} photos of D-ABYT`]],
    Places: [
      ...use(placeProviders).map(({ name, country, read }): Provider => [
        name,
        async () => `${(await read(country === 'AT' ? VIENNA : FRANKFURT)).length} places`,
      ]),
      google && ['Google Places', async () => `${(await google.search(FRANKFURT, 'fuel', clock.now())).length} places`],
    ],
  };
}
