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

type Language = keyof typeof FORMATS;

const when = (event: Selectable<Events>, language: Language) =>
  FORMATS[language].format(new Date(event.startsAt));

async function attendeeIds(db: Db, { id, authorId }: Selectable<Events>) {
  const attendees = await attendeesOf(db, id).select('memberId').where('memberId', '!=', authorId).execute();
  return attendees.map(({ memberId }) => memberId);
}

/** For an event that nobody may see any more, so it gives only the time. */
export async function tellOfWithdrawal(db: Db, event: Selectable<Events>) {
  await notify(db, {
    to: await attendeeIds(db, event),
    category: 'events',
    link: '/events',
    key: `event:${event.id}:withdrawn`,
    text: {
      de: { title: 'Ein Event wurde zurückgezogen', body: `Es war für ${when(event, 'de')} geplant.` },
      en: { title: 'An event was withdrawn', body: `It was planned for ${when(event, 'en')}.` },
    },
  });
}

export async function tellAttendees(db: Db, event: Selectable<Events>, kind: keyof typeof PREFIXES) {
  const wording = (language: Language) => ({
    title: `${PREFIXES[kind][language]}: ${event.title}`,
    body: `${when(event, language)} · ${event.location}`,
  });
  await notify(db, {
    to: await attendeeIds(db, event),
    category: 'events',
    link: `/event/${event.id}`,
    actorId: event.authorId,
    key: `event:${event.id}:${kind === 'reminder' ? event.startsAt : event.revision}`,
    text: { de: wording('de'), en: wording('en') },
  });
}
