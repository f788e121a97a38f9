import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import type { Selectable } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Events } from '../../core/database/tables.generated.ts';
import { notify } from '../notifications/index.ts';
import { attendeesOf } from './rsvps.ts';

const PREFIXES = {
  reminder: { de: 'Bald', en: 'Coming up' },
  changed: { de: 'Geändert', en: 'Changed' },
  cancelled: { de: 'Abgesagt', en: 'Cancelled' },
};
const WHEN = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  timeZone: AIRPORT_ZONE,
} as const;
const FORMATS = { de: new Intl.DateTimeFormat('de-DE', WHEN), en: new Intl.DateTimeFormat('en-GB', WHEN) };

export async function tellAttendees(db: Db, event: Selectable<Events>, kind: keyof typeof PREFIXES) {
  const wording = (language: 'de' | 'en') => ({
    title: `${PREFIXES[kind][language]}: ${event.title}`,
    body: `${FORMATS[language].format(new Date(event.startsAt))} · ${event.location}`,
  });
  const attendees = await attendeesOf(db, event.id).select('memberId').execute();
  await notify(db, {
    to: attendees.map(({ memberId }) => memberId),
    category: 'events',
    link: `/event/${event.id}`,
    actorId: event.authorId,
    key: `event:${event.id}:${kind === 'reminder' ? event.startsAt : event.revision}`,
    text: { de: wording('de'), en: wording('en') },
  });
}
