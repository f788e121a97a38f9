import { randomUUID } from 'node:crypto';
import ICAL from 'ical.js';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const MEETING = {
  title: 'Treffen',
  location: 'Zeppelinheim',
  startsAt: '2027-05-22T08:00:00Z',
  endsAt: '2027-05-22T12:00:00Z',
};

async function save(author, event = {}, params = { id: randomUUID() }) {
  await author.api('PUT /events/:id', { params, body: { ...MEETING, ...event } });
  return params;
}
const rsvp = (member, params, answer) => member.api('PUT /events/:id/rsvp', { params, body: { answer } });
async function notices(member) {
  const rows = await server.db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', member.id)
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => /"(Bald|Geändert|Abgesagt): /.exec(JSON.stringify(row))?.[1]);
}

test('the calendar file keeps times across a clock change, and text as text', async () => {
  const [author] = await server.members(1);
  const event = {
    title: 'Nachtspotten, Köln; „Süd“ \\ Nord',
    description: `Zeile 1\nEND:VEVENT\rBEGIN:VEVENT\r\n${'Grüße 🛫, '.repeat(30)}Ende`,
    location: 'Straße 1, Tor A\nURL:https://elsewhere.example',
    startsAt: '2027-03-28T01:30:00+01:00',
    endsAt: '2027-03-28T03:30:00+02:00',
  };
  const file = await author.api('GET /events/:id/calendar.ics', { params: await save(author, event) });
  const entries = new ICAL.Component(ICAL.parse(await file.text())).getAllSubcomponents('vevent');
  expect(entries).toHaveLength(1);
  const read = new ICAL.Event(entries[0]);
  expect(read).toMatchObject({
    summary: event.title,
    location: event.location,
    description: event.description.replace(/\r\n?/g, '\n'),
  });
  expect([read.startDate, read.endDate].map(String)).toEqual([
    '2027-03-28T00:30:00Z',
    '2027-03-28T01:30:00Z',
  ]);
});

test('others see who is coming, never who declined', async () => {
  const [author, unsure, declining] = await server.members(3);
  const params = await save(author);
  await rsvp(unsure, params, 'going');
  await rsvp(unsure, params, 'maybe');
  await rsvp(declining, params, 'no');
  expect((await declining.api('GET /events/:id/attendees', { params })).items).toMatchObject([
    { id: author.id, answer: 'going' },
    { id: unsure.id, answer: 'maybe' },
  ]);
  expect(await declining.api('GET /events/:id', { params })).toMatchObject({
    goingCount: 1,
    ownAnswer: 'no',
  });
  expect(
    await author.direct((db) => db.selectFrom('rsvps').selectAll().where('answer', '=', 'no').execute()),
  ).toEqual([]);
});

test('only its author changes an event, and a blocked member cannot see or join it', async () => {
  const [author, stranger, blocked] = await server.members(3);
  const params = await save(author);
  await expect(save(stranger, {}, params)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(stranger.api('POST /events/:id/cancel', { params })).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(save(author, { endsAt: MEETING.startsAt }, params)).rejects.toMatchObject({
    code: 'invalid_input',
  });
  await expect(author.api('DELETE /events/:id', { params })).rejects.toMatchObject({ code: 'cancel_first' });

  await author.api('PUT /blocks/:id', { params: { id: blocked.id } });
  await expect(blocked.api('GET /events/:id/calendar.ics', { params })).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(rsvp(blocked, params, 'going')).rejects.toMatchObject({ code: 'forbidden' });
  expect((await blocked.api('GET /events/:id/attendees', { params })).items).toEqual([]);
});

test('attendees hear once each of a new place, the day before, and the cancellation', async () => {
  const [author, guest, declining] = await server.members(3);
  const params = await save(author);
  await rsvp(guest, params, 'maybe');
  await rsvp(declining, params, 'no');
  await save(author, { description: 'Mit Kuchen' }, params);
  await server.runScheduled('events.remind');
  expect(await notices(guest)).toEqual([]);

  for (const step of [
    () => save(author, { location: 'Kelsterbach' }, params),
    () => (server.clock.set('2027-05-21T09:00:00Z'), server.runScheduled('events.remind')),
    () => author.api('POST /events/:id/cancel', { params }),
  ]) {
    await step();
    await step();
    server.clock.advance({ minutes: 1 });
  }
  expect(await notices(guest)).toEqual(['Geändert', 'Bald', 'Abgesagt']);
  expect(await notices(declining)).toEqual([]);
});

test.each([
  [
    'is removed',
    (_, { id }) => server.db.updateTable('events').set({ moderation: 'removed' }).where('id', '=', id),
  ],
  [
    'loses its organiser',
    ({ id }) =>
      server.db.updateTable('profiles').set({ deletionRequestedAt: MEETING.startsAt }).where('id', '=', id),
  ],
])('attendees hear that an event %s, without its words', async (_, withdraw) => {
  const [author, guest] = await server.members(2);
  const params = await save(author, { startsAt: '2027-09-04T08:00:00Z', endsAt: '2027-09-04T12:00:00Z' });
  await rsvp(guest, params, 'going');
  await save(author, { startsAt: '2027-09-04T09:00:00Z', endsAt: '2027-09-04T12:00:00Z' }, params);
  expect(await notices(guest)).toEqual(['Geändert']);
  await withdraw(author, params).execute();
  await server.runJobs();
  const inbox = JSON.stringify(await guest.api('GET /notifications'));
  expect(inbox).toContain('Ein Event wurde zurückgezogen');
  expect(inbox).not.toMatch(/Treffen|Zeppelinheim/);
});

const AUTUMN = { startsAt: '2027-10-02T08:00:00Z', endsAt: '2027-10-02T12:00:00Z' };
const inbox = async (member) => (await member.api('GET /notifications')).items;

test('a new title replaces the calendar entry, and rings nobody', async () => {
  const [author, guest] = await server.members(2);
  const params = await save(author, AUTUMN);
  await rsvp(guest, params, 'going');
  await author.api('PATCH /events/:id', { params, body: { title: 'Herbsttreffen' } });
  expect(await (await guest.api('GET /events/:id/calendar.ics', { params })).text()).toContain('SEQUENCE:1');
  expect(await inbox(guest)).toEqual([]);
});

test.each(['organiser', 'attendee'])(
  'after a block by the %s, an attendee hears of a move and a cancellation, without any words or place',
  async (blocker) => {
    const [author, guest] = await server.members(2);
    const params = await save(author, AUTUMN);
    await rsvp(guest, params, 'going');
    const [one, other] = blocker === 'organiser' ? [author, guest] : [guest, author];
    await one.api('PUT /blocks/:id', { params: { id: other.id } });
    await save(author, { ...AUTUMN, location: 'Kelsterbach' }, params);
    server.clock.advance({ minutes: 1 });
    await author.api('POST /events/:id/cancel', { params });
    expect(await inbox(guest)).toMatchObject([
      { title: 'Ein Event wurde abgesagt', link: '/events' },
      { title: 'Ein Event findet nicht wie geplant statt', link: '/events' },
    ]);
    expect(JSON.stringify(await inbox(guest))).not.toMatch(/Treffen|Kelsterbach/);
  },
);

test('of a deleted event only the cancellation stays, and it names another year', async () => {
  const [author, guest] = await server.members(2);
  const nextYear = { startsAt: '2028-03-04T08:00:00Z', endsAt: '2028-03-04T12:00:00Z' };
  const params = await save(author, AUTUMN);
  await rsvp(guest, params, 'going');
  await save(author, nextYear, params);
  await author.api('POST /events/:id/cancel', { params });
  await author.api('DELETE /events/:id', { params });
  expect(await inbox(guest)).toMatchObject([
    { title: 'Abgesagt: Treffen', link: '/events', body: expect.stringContaining('2028') },
  ]);
});

test('the organiser is reminded too', async () => {
  const [author] = await server.members(1);
  await save(author, AUTUMN);
  server.clock.set('2027-10-01T09:00:00Z');
  await server.runScheduled('events.remind');
  expect(await notices(author)).toEqual(['Bald']);
});
