import { berlinDayOf } from '@spotter/domain/time/berlin';
import type { Context } from '../../core/context.ts';
import { measureDisk } from '../../services/storage/reserve.ts';
import { tellAdmins } from '../moderation/index.ts';

const WARNINGS = {
  low: (gigabytes: number) => ({
    de: { title: 'Der Speicher wird knapp', body: `Auf dem Server ist noch Platz für etwa ${gigabytes} GB.` },
    en: { title: 'The disk is running out', body: `The server has room for about ${gigabytes} GB more.` },
  }),
  full: () => ({
    de: { title: 'Der Speicher ist voll', body: 'Uploads werden abgelehnt, bis wieder Platz ist.' },
    en: { title: 'The disk is full', body: 'Uploads are refused until there is room again.' },
  }),
};

export async function watchDisk({ db, settings, clock, log }: Context) {
  // Then neither media nor the database lies on this disk.
  if (settings.SUPABASE_URL && settings.GCS_BUCKET) return;
  const { state, freeBytes, reserveBytes } = await measureDisk(settings);
  if (state === 'ok') return;
  log.warn({ freeBytes, reserveBytes }, 'The disk is running out');
  await tellAdmins(db, {
    link: '/admin/storage',
    text: WARNINGS[state](Math.ceil((freeBytes - reserveBytes) / 2 ** 30)),
    key: `disk-${state}:${berlinDayOf(clock.now())}`,
  });
}
