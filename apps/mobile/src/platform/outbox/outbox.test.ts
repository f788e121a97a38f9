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
  const arrived = new Map<string, number>();
  let signatures = 0;
  const state = {
    items: [] as OutboxItem[],
    sent: [] as string[],
    dropped: [] as string[],
    puts: [] as string[],
    calls: [] as string[],
    arrived,
    inBackground: false,
    processed: { status: 'published' } as object,
    refuse: (_call: Call): unknown => undefined,
    answerPut: async (_url: string) => 200,
    hangs: (_call: Call) => false,
    launch,
  };

  const untilAborted = (signal?: AbortSignal) =>
    new Promise<never>((_, reject) => signal?.addEventListener('abort', () => reject(new Error('Aborted'))));

  async function answer(made: Call, signal: AbortSignal) {
    state.calls.push(made.key);
    if (state.hangs(made)) await untilAborted(signal);
    const refusal = state.refuse(made);
    if (refusal) throw refusal;
    if (made.key === 'POST /posts/:id/finish') return { status: 'processing' };
    if (made.key === 'POST /attachments/:id/resume') {
      const { id } = made.request.params;
      const offset = arrived.get(id) ?? 0;
      return { rest: offset < 10 ? { url: `${id}?${signatures}`, offset } : null };
    }
    if (made.key !== 'PUT /posts/:id') return state.processed;
    signatures++;
    const target = (id: string) =>
      arrived.get(id) === 10 ? null : { url: `${id}?${signatures}`, headers: {} };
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
        open: async (id, offset) => (offset ? `${id} from ${offset}` : id),
        async put(file, { url, signal }) {
          state.puts.push(`${url}${(file as string).replace(/^\w+/, '')}`);
          const status = await Promise.race([state.answerPut(url), untilAborted(signal)]);
          if (status === 200) arrived.set(url.split('?')[0], 10);
          return status;
        },
        isLeftToSystem: () => state.inBackground,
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
const tenSeconds = () => jest.advanceTimersByTimeAsync(10_000);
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
  await tenSeconds();
  expect(device.items[0]!.sentBytes).toEqual({ a: 10, b: 10, c: 0, d: 0, e: 0 });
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

  device.answerPut = async () => 200;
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

test('breaks in the signal use up no retry, and each sends only the rest', async () => {
  const device = world();
  device.answerPut = async () => {
    device.arrived.set('a', device.puts.length);
    if (device.puts.length < 7) throw new Error('The upload broke off.');
    return 200;
  };
  await device.launch().enqueue(post(['a']));
  await halfAMinute();
  expect([device.sent, device.puts.length, device.puts.at(-1)]).toEqual([['post'], 7, 'a?1 from 6']);
});

test('a silent transfer is begun again, unless the system carries it in the background', async () => {
  const device = world();
  Object.assign(device, { answerPut: never, inBackground: true });
  await device.launch().enqueue(post(['a']));
  await jest.advanceTimersByTimeAsync(600_000);
  device.inBackground = false;
  await tenSeconds();
  expect(device.puts).toHaveLength(1);

  device.answerPut = async () => 200;
  await halfAMinute();
  expect([device.puts.length, device.sent]).toEqual([2, ['post']]);
});

test.each([
  ['retry', ['1', '2']],
  ['discard', ['2']],
])('a call that hangs does not hold its lane past a %s', async (action, sent) => {
  const device = world();
  device.hangs = () => device.calls.length === 1;
  const outbox = device.launch();
  for (const id of ['1', '2']) await outbox.enqueue(like(id, 'chat'));
  await tenSeconds();
  await outbox[action]('1');
  await tenSeconds();
  expect(device.sent).toEqual(sent);
});

test('an app that is too old for the server keeps what it has, for as long as it takes', async () => {
  const device = world();
  device.refuse = () => new ApiError('update_required', 'Update the app.');
  await device.launch().enqueue(like('a'));
  await jest.advanceTimersByTimeAsync(600_000);
  expect(device.items).toMatchObject([{ failed: false, attempts: 0 }]);
});

test('a post discarded during processing is deleted on the server, also offline and after a restart', async () => {
  const device = world();
  device.processed = { status: 'processing' };
  const first = device.launch();
  await first.enqueue(post(['a']));
  await tenSeconds();
  first.setConnection({ online: false, carriesFiles: true });
  await first.discard('post');
  await first.stop();

  device.launch();
  await halfAMinute();
  expect([device.calls.at(-1), device.sent.includes('post'), device.items]).toEqual([
    'DELETE /posts/:id',
    false,
    [],
  ]);
});

test.each(['comments', 'spots', 'tips'])(
  'one of %s that is discarded after its answer was lost is deleted on the server',
  async (kind) => {
    const device = world();
    device.hangs = ({ key }) => key === `PUT /${kind}/:id`;
    const outbox = device.launch();
    await outbox.enqueue({
      id: 'c',
      lane: kind,
      call: call(`PUT /${kind}/:id`, { params: { id: 'c' }, body: {} }),
    });
    await tenSeconds();
    await outbox.discard('c');
    await tenSeconds();
    expect(device.calls).toEqual([`PUT /${kind}/:id`, `DELETE /${kind}/:id`]);
  },
);

test('a stopped post that is sent again is not deleted by its own stop', async () => {
  const device = world();
  device.answerPut = never;
  const outbox = device.launch();
  await outbox.enqueue(post(['a']));
  await tenSeconds();
  device.refuse = ({ key }) => key === 'DELETE /posts/:id' && new ApiError('unavailable', 'Restarting');
  await outbox.discard('post', { keepFiles: true });
  await outbox.enqueue(post(['a']));
  await tenSeconds();

  Object.assign(device, { calls: [], refuse: () => undefined, answerPut: async () => 200 });
  await jest.advanceTimersByTimeAsync(60_000);
  expect([device.calls.slice(0, 2), device.sent.at(-1)]).toEqual([
    ['DELETE /posts/:id', 'PUT /posts/:id'],
    'post',
  ]);
});

test('what has never left the device is discarded without a word to the server', async () => {
  const device = world();
  const outbox = device.launch({ online: false, carriesFiles: false });
  await outbox.enqueue(post(['a']));
  await outbox.discard('post');
  outbox.setConnection(ONLINE);
  await halfAMinute();
  expect([device.calls, device.dropped]).toEqual([[], ['a']]);
});

test('the pauses do not grow while an upload gets on', async () => {
  const device = world();
  device.answerPut = async () => {
    device.arrived.set('a', device.puts.length);
    throw new Error('The upload broke off.');
  };
  // After each break, the question where to go on is lost too.
  device.refuse = ({ key }) =>
    key.endsWith('resume') && device.calls.at(-2) === key && new TypeError('No network');
  await device.launch().enqueue(post(['a']));
  await halfAMinute();
  expect(device.sent).toEqual(['post']);
});
