import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { uploadPost } from '../../../server/src/testing/posts.ts';
import { startTestServer } from '../../../server/src/testing/server.ts';
import { createDevice } from './device';
import { releasedItems } from './released-records';

// A check-in counts from its tap or from the server's time, whichever is earlier.
const server = await startTestServer({ now: '2026-10-10T10:00:00Z' });
afterAll(server.stop);
const author = await server.member();
const post = { id: await uploadPost(author) };
await server.runJobs();

const fresh = () => ({ id: randomUUID() });
const until = (holds) => vi.waitFor(holds, { interval: 5, timeout: 20_000 });

async function startMember() {
  const member = await server.member();
  const [entry, comment, ...spots] = [fresh(), fresh(), fresh(), fresh()];
  const line = { ...entry, registration: 'D-ABYT', day: '2026-01-09' };
  await member.api('PUT /comments/:id', { params: comment, body: { postId: post.id, body: 'Schön' } });
  for (const params of spots) {
    const position = { lat: 50.04, lng: 8.59, accuracy: 5 };
    await member.api('PUT /spots/:id', { params, body: { name: 'Zaun', position } });
  }
  const [spot] = spots;

  const ofEntry = (name, valueOf) => ({
    valueOf,
    write: (value) => ['PATCH /logbook/entries/:id', { params: entry, body: { [name]: value } }],
    read: (shown) => shown.entries?.find(({ id }) => id === entry.id)?.[name],
  });
  const ofSpot = (name) => ({
    valueOf: (step) => `Text ${step}`,
    write: (value) => ['PATCH /spots/:id', { params: spot, body: { [name]: value } }],
    read: (shown) => shown.spots[0]?.[name],
  });
  const mutes = (name) => ({
    valueOf: (step) => step % 2 === 0,
    write: (value) => ['PATCH /notifications/settings', { body: { muted: { [name]: value } } }],
    read: (shown) => shown.settings?.muted.includes(name),
  });
  const fields = {
    note: ofEntry('note', (step) => `Notiz ${step}`),
    flightNo: ofEntry('flightNo', (step) => `LH${step}`),
    location: {
      ...ofEntry('location', (step) => ({ lat: step, lng: 8 })),
      write: (location) => ['PUT /archive/location', { body: { ids: [entry.id], location } }],
    },
    // "Seen it" on a device that does not know of the line yet.
    logged: {
      valueOf: () => true,
      write: () => ['POST /logbook/entries', { body: { entries: [line] } }],
      read: (shown) => shown.entries?.filter(({ id }) => id === entry.id).length === shown.totals?.entries,
    },
    nightEnd: {
      valueOf: (step) => `05:${String(step % 60).padStart(2, '0')}`,
      write: (nightEnd) => ['PATCH /notifications/settings', { body: { nightEnd } }],
      read: (shown) => shown.settings?.nightEnd,
    },
    chat: mutes('chat'),
    forum: mutes('forum'),
    name: ofSpot('name'),
    accessNotes: ofSpot('accessNotes'),
    stars: {
      valueOf: (step) => (step % 5) + 1,
      write: (stars) => ['PUT /spots/:id/rating', { params: spot, body: { stars } }],
      read: (shown) => shown.spots[0]?.myStars,
    },
    checkIn: {
      valueOf: (step) => [spots[step % 2].id],
      write: ([id]) => [
        'PUT /spots/:id/check-in',
        { params: { id }, query: { at: new Date().toISOString() } },
      ],
      read: (shown) => shown.spots.filter((each) => each?.checkedIn).map(({ id }) => id),
    },
    comment: {
      valueOf: (step) => `Kommentar ${step}`,
      write: (body) => ['PATCH /comments/:id', { params: comment, body: { body } }],
      read: (shown) => shown.comments?.find(({ id }) => id === comment.id)?.body,
    },
  };
  await member.api(...fields.logged.write());

  /** The same for the app's hooks and for the server's plain answers. */
  const screens = (one, pages) => ({
    entries: pages('GET /logbook/entries', {}),
    totals: one('GET /logbook/totals', {}),
    settings: one('GET /notifications/settings', {}),
    comments: pages('GET /posts/:id/comments', { params: post, query: { limit: 100 } }),
    spots: spots.map((params) => one('GET /spots/:id', { params })),
  });
  async function onServer() {
    const asked = screens(member.api, (...call) => member.api(...call).then(({ items }) => items));
    const answers = Object.entries({ ...asked, spots: Promise.all(asked.spots) });
    return Object.fromEntries(await Promise.all(answers.map(async ([name, answer]) => [name, await answer])));
  }

  /** The changes in the order that they first reached the server. */
  const made = new Set<string>();
  const newDevice = () =>
    createDevice({
      serverUrl: server.url,
      member,
      onMade: (changeId) => made.add(changeId),
      useScreens: ({ useApiQuery: one, useApiPages: pages }) =>
        screens(
          (...call) => one(...call).data,
          (...call) => pages(...call).data,
        ),
    });
  return { member, fields, made, newDevice, onServer };
}

const field = fc.constantFrom(
  ...'note flightNo location logged nightEnd chat forum name accessNotes stars checkIn comment'.split(' '),
);
const link = fc.constantFrom('good', 'cut', 'loses answers', 'slow');
const step = fc.record({
  on: fc.constantFrom(0, 1),
  does: fc.oneof(
    { weight: 16, arbitrary: fc.record({ edit: fc.constantFrom(0, 1) }) },
    { weight: 6, arbitrary: fc.record({ link }) },
    { weight: 1, arbitrary: fc.constant({ restart: true }) },
  ),
  pauseMs: fc.constantFrom(0, 10, 30),
});
/** Few steps on two fields, so that the devices often meet, and no later edit covers up a loss. */
const round = fc.record({
  names: fc.tuple(field, field),
  links: fc.tuple(link, link),
  steps: fc.array(step, { minLength: 4, maxLength: 9 }),
});

async function play(rounds) {
  const world = await startMember();
  const { fields, newDevice, onServer } = world;
  const expected = Object.entries(fields).map(async ([name, { read }]) => [name, read(await onServer())]);
  const values = Object.fromEntries(await Promise.all(expected));
  const devices = [newDevice(), newDevice()];
  for (const device of devices) await device.launch();
  await until(() =>
    devices.forEach(({ disk }) => expect(JSON.parse(disk.get('cache')).queries).toHaveLength(6)),
  );

  const edits = new Map();
  for (const each of rounds) {
    await act(each, { ...world, devices, edits });
    await settle(values, { ...world, devices, edits });
  }
  for (const device of devices) device.kill();
}

async function act({ names, links, steps }, { fields, made, devices, edits }) {
  devices.forEach((device, index) => device.setLink(links[index]));
  for (const { on, does, pauseMs } of steps) {
    const device = devices[on];
    if (does.link) device.setLink(does.link);
    if (does.restart) {
      device.kill();
      await device.launch();
    }
    if ('edit' in does) {
      const name = names[does.edit];
      const value = fields[name].valueOf(edits.size);
      await device.app.queueWrite(...fields[name].write(value), {});
      edits.set([...device.changeIds].at(-1), { device, name, value });
    }
    // Whatever the link does, a device shows each of its changes that is still on its way.
    await until(() => {
      const own = [...edits].filter(([id, edit]) => edit.device === device && !made.has(id));
      const latest = new Map(own.map(([, { name, value }]) => [name, value]));
      for (const [name, value] of latest) expect(fields[name].read(device.shown), name).toEqual(value);
    });
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
  }
}

/** With a good signal, the server and both devices end on the last change that reached each field. */
async function settle(values, { fields, made, onServer, devices, edits }) {
  for (const device of devices) device.setLink('good');
  await until(() => {
    expect([...made].sort()).toEqual([...edits.keys()].sort());
    expect(devices.flatMap(({ unsent }) => unsent)).toEqual([]);
  });
  for (const device of devices) {
    for (const name of Object.keys(fields)) {
      const own = (ids) =>
        [...ids].filter((id) => edits.get(id).device === device && edits.get(id).name === name);
      expect(own(made), `the order of one device's changes to ${name}`).toEqual(own(edits.keys()));
    }
  }

  for (const id of made) values[edits.get(id).name] = edits.get(id).value;
  const valuesIn = (shown) =>
    Object.fromEntries(Object.entries(fields).map(([name, { read }]) => [name, read(shown)]));
  expect(valuesIn(await onServer())).toEqual(values);
  for (const device of devices) {
    await device.app.invalidate('*');
    await until(() => expect(valuesIn(device.shown)).toEqual(values));
  }
}

test('no changed field is lost, unless a change of the same field reached the server later', () =>
  fc.assert(fc.asyncProperty(fc.array(round, { minLength: 8, maxLength: 8 }), play), {
    seed: Number(process.env.SEED ?? 17),
    numRuns: 5,
    endOnFailure: true,
  }));

test('what the first release left in the outbox shows at once, and is sent in order', async () => {
  const { member, newDevice } = await startMember();
  const device = newDevice();
  for (const item of releasedItems.filter(({ lane }) => lane === 'logbook'))
    device.disk.set(`records/outbox/${member.id}/${item.id}`, JSON.stringify(item));
  const line = { registration: 'D-AIMA', note: 'Regen', location: { lat: 50.04, lng: 8.56 } };

  await device.launch('cut');
  await until(() => expect(device.shown.entries).toMatchObject([line]));
  device.setLink('good');
  await until(() => expect(device.unsent).toEqual([]));
  expect((await member.api('GET /logbook/entries')).items[0]).toMatchObject(line);
  device.kill();
});
