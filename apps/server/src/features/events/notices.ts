import type { Language } from '@spotter/domain/account/member';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Events } from '../../core/database/tables.generated.ts';
import { notify } from '../notifications/index.ts';

type Event = Selectable<Events>;

interface Sender {
  db: Db;
  now: Date;
}

const PREFIXES = {
  reminder: { de: 'Bald', en: 'Coming up' },
  changed: { de: 'Geändert', en: 'Changed' },
  cancelled: { de: 'Abgesagt', en: 'Cancelled' },
};
const UNSEEN_TITLES = {
  changed: { de: 'Ein Event findet nicht wie geplant statt', en: 'An event will not take place as planned' },
  cancelled: { de: 'Ein Event wurde abgesagt', en: 'An event was cancelled' },
  withdrawn: { de: 'Ein Event wurde zurückgezogen', en: 'An event was withdrawn' },
};
const LOCALES = { de: 'de-DE', en: 'en-GB' };

const yearOf = (moment: Date) => berlinDayOf(moment).slice(0, 4);

function when({ startsAt }: Event, now: Date, language: Language) {
  const start = new Date(startsAt);
  return start.toLocaleString(LOCALES[language], {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: yearOf(start) === yearOf(now) ? undefined : 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: AIRPORT_ZONE,
  });
}

async function attendees(db: Db, { id }: Event) {
  const { rows } = await sql<{ memberId: string; apart: boolean }>`
    select * from private.attendees_to_tell(${id})
  `.execute(db);
  const those = (apart: boolean) => rows.filter((row) => row.apart === apart).map(({ memberId }) => memberId);
  return { seeing: those(false), apart: those(true) };
}

/** For those who cannot see the event any more, so it gives only the time that they know. */
const unseenNotice = (known: Event, now: Date, kind: keyof typeof UNSEEN_TITLES) => ({
  category: 'events' as const,
  link: '/events',
  key: `event:${known.id}:${kind}`,
  text: {
    de: { title: UNSEEN_TITLES[kind].de, body: `Es war für ${when(known, now, 'de')} geplant.` },
    en: { title: UNSEEN_TITLES[kind].en, body: `It was planned for ${when(known, now, 'en')}.` },
  },
});

function fullNotice(event: Event, now: Date, kind: keyof typeof PREFIXES) {
  const wording = (language: Language) => ({
    title: `${PREFIXES[kind][language]}: ${event.title}`,
    body: `${when(event, now, language)} · ${event.location}`,
  });
  const occasion = { reminder: event.startsAt, changed: event.revision, cancelled: 'cancelled' }[kind];
  return {
    category: 'events' as const,
    link: `/event/${event.id}`,
    key: `event:${event.id}:${occasion}`,
    text: { de: wording('de'), en: wording('en') },
  };
}

export async function tellOfWithdrawal({ db, now }: Sender, event: Event) {
  const { seeing, apart } = await attendees(db, event);
  await notify(db, { ...unseenNotice(event, now, 'withdrawn'), to: [...seeing, ...apart] });
}

export async function tellOfChange({ db, now }: Sender, event: Event, before = event) {
  const kind = event.cancelled ? 'cancelled' : 'changed';
  const { seeing, apart } = await attendees(db, event);
  await notify(db, { ...fullNotice(event, now, kind), to: seeing, actorId: event.authorId });
  await notify(db, { ...unseenNotice(before, now, kind), to: apart });
}

export async function remind({ db, now }: Sender, event: Event) {
  const notice = fullNotice(event, now, 'reminder');
  await notify(db, { ...notice, to: (await attendees(db, event)).seeing, actorId: event.authorId });
  await notify(db, { ...notice, to: event.authorId });
}
