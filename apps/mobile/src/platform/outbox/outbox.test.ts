import { ApiError } from '@spotter/domain/api/errors';
import { createOutbox } from './create-outbox';
import { call, type Call, type OutboxItem, type StoredItem } from './item';
import { otherTabs } from './tabs';

const ONLINE = { online: true, carriesFiles: true };
const like = (id: string, lane = `like:${id}`) => ({
  id,
  lane,
  call: call('PUT /posts/:id/like', { params: { id } }),
});

function post(fileIds: string[]) {
  const params = { id: 'post' };
  const files = fileIds.map((id) => ({ id, bytes: 10 }));
  const upload = {
    files,
    start: call('PUT /posts/:id', {
      params,
      body: { files: files.map((file) => ({ ...file, kind: 'image' as const })) },
    }),
    finish: call('POST /posts/:id/finish', { params }),
    check: call('GET /posts/:id/upload', { params }),
  };
  return { id: 'post', lane: 'post:post', uploads: [upload] };
}

/** A device's storage and a server, which both outlive the app. */
function world() {
  const disk = new Map<string, StoredItem>();
  const stored = new Set<string>();
  let signatures = 0;
  const state = {
    items: [] as OutboxItem[],
    sent: [] as string[],
    dropped: [] as string[],
    puts: [] as string[],
    processed: { status: 'published' } as object,
    refuse: (_call: Call): unknown => undefined,
    answerPut: async (_url: string) => 200,
    launch,
  };

  async function answer(made: Call) {
    const refusal = state.refuse(made);
    if (refusal) throw refusal;
    if (made.key === 'POST /posts/:id/finish') return { status: 'processing' };
    if (made.key !== 'PUT /posts/:id') return state.processed;
    signatures++;
    const target = (id: string) => (stored.has(id) ? null : { url: `${id}?${signatures}`, headers: {} });
    return { files: made.request.body.files.map(({ id }) => ({ id, upload: target(id) })) };
  }

  function launch(connection = ONLINE) {
    const outbox = createOutbox({
      name: 'test',
      otherTabs,
      records: {
        all: async () => [...disk.values()],
        put: async (item) => void disk.set(item.id, item),
        remove: async (id) => void disk.delete(id),
      },
      wire: {
        call: answer,
        open: async (id) => id,
        async put(file, { url }) {
          state.puts.push(url);
          const status = await state.answerPut(url);
          if (status === 200) stored.add(file as string);
          return status;
        },
      },
      dropFile: async (id) => void state.dropped.push(id),
      onChange: (items) => (state.items = items),
      onSent: async ({ id }) => void state.sent.push(id),
      onFailed() {},
    });
    outbox.setConnection(connection);
    return outbox;
  }
  return state;
}

const never = () => new Promise<number>(() => {});
const halfAMinute = () => jest.advanceTimersByTimeAsync(30_000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('what is queued offline survives a restart and is sent once', async () => {
  const device = world();
  const first = device.launch({ online: false, carriesFiles: false });
  await first.enqueue(like('a'));
  expect(device.items).toMatchObject([{ status: 'waiting', waitsFor: 'network' }]);
  await first.stop();

  device.launch();
  await halfAMinute();
  expect([device.sent, device.items]).toEqual([['a'], []]);
});

test('an item outlasts a server that is down for half a minute', async () => {
  const device = world();
  device.refuse = () => new ApiError('unavailable', 'The database is restarting.');
  await device.launch().enqueue(like('a'));
  await halfAMinute();
  device.refuse = () => undefined;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(device.sent).toEqual(['a']);
});

test('after a kill, only the missing files are sent', async () => {
  const device = world();
  device.answerPut = async (url) => (/^[ab]/.test(url) ? 200 : never());
  const first = device.launch();
  await first.enqueue(post(['a', 'b', 'c', 'd', 'e']));
  await halfAMinute();
  expect(device.items[0]!.sentBytes).toEqual({ a: 10, b: 10 });
  await first.stop();

  Object.assign(device, { puts: [], answerPut: async () => 200 });
  device.launch();
  await halfAMinute();
  expect([device.puts, device.sent, device.dropped.length]).toEqual([['c?2', 'd?2', 'e?2'], ['post'], 5]);
});

test('a refused URL is renewed three times, then the post fails and keeps its files until a retry', async () => {
  const device = world();
  device.answerPut = async () => 403;
  const outbox = device.launch();
  await outbox.enqueue(post(['a']));
  await halfAMinute();
  expect(device.puts).toEqual(['a?1', 'a?2', 'a?3', 'a?4']);
  expect([device.items, device.dropped]).toMatchObject([[{ status: 'failed', error: 'upload_failed' }], []]);

  device.answerPut = async () => 412;
  await outbox.retry('post');
  await halfAMinute();
  expect(device.sent).toEqual(['post']);
});

test('a file that processing refuses is named, with its reason', async () => {
  const device = world();
  device.processed = {
    status: 'failed',
    failure: 'broken_file',
    files: [{ id: 'a' }, { id: 'b', failure: 'broken_file' }],
  };
  await device.launch().enqueue(post(['a', 'b']));
  await halfAMinute();
  expect(device.items).toMatchObject([{ status: 'failed', error: 'broken_file', refusedFiles: ['b'] }]);
  expect(device.dropped).toEqual([]);
});

test('a slow video holds up no like', async () => {
  const device = world();
  device.answerPut = never;
  const outbox = device.launch();
  await outbox.enqueue(post(['video']));
  await outbox.enqueue(like('a'));
  await halfAMinute();
  expect(device.sent).toEqual(['a']);
});

test('a lane keeps its order through an outage of any length, and passes over a refused item', async () => {
  const device = world();
  device.refuse = () => new TypeError('Network request failed');
  const outbox = device.launch();
  for (const id of ['1', '2', '3']) await outbox.enqueue(like(id, 'chat'));
  await jest.advanceTimersByTimeAsync(600_000);

  device.refuse = ({ request }) =>
    JSON.stringify(request).includes('2') && new ApiError('forbidden', 'Blocked');
  await jest.advanceTimersByTimeAsync(60_000);
  expect([device.sent, device.items]).toMatchObject([['1', '3'], [{ id: '2', status: 'failed' }]]);
});

test('on Wi-Fi only, files wait and the rest goes', async () => {
  const device = world();
  const outbox = device.launch({ online: true, carriesFiles: false });
  await outbox.enqueue(post(['a']));
  await outbox.enqueue(like('a'));
  await halfAMinute();
  expect([device.sent, device.items]).toMatchObject([['a'], [{ waitsFor: 'wifi' }]]);

  outbox.setConnection(ONLINE);
  await halfAMinute();
  expect(device.sent).toEqual(['a', 'post']);
});

test('of a switch, only the last position is sent', async () => {
  const device = world();
  const outbox = device.launch({ online: false, carriesFiles: false });
  for (const id of ['on', 'off']) await outbox.enqueue({ ...like(id, 'like'), latestOnly: true });
  outbox.setConnection(ONLINE);
  await halfAMinute();
  expect(device.sent).toEqual(['off']);
});
