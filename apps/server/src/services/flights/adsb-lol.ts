import type { Want } from '@spotter/domain/positions/planner';
import { z } from 'zod';
import type { Settings } from '../../core/settings/index.ts';
import { fetchJson, userAgent } from '../fetch-json.ts';
import { readAircraftJson } from './aircraft-json.ts';

/** One call, for wants of one kind. */
export async function askAdsbLol(settings: Settings, wants: Want[], key: string | undefined) {
  const path = [wants[0]?.by, wants.map(({ value }) => value).join()].filter(Boolean).join('/');
  const answer = await fetchJson(
    `${settings.ADSB_LOL_URL ?? 'https://api.adsb.lol'}/v2/${path}`,
    z.unknown(),
    {
      headers: { 'user-agent': userAgent(settings), ...(key && { 'x-api-key': key }) },
    },
  );
  return readAircraftJson(answer).reports;
}
