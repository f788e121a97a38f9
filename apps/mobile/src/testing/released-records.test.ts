import AsyncStorage from '@react-native-async-storage/async-storage';
import { endpoints } from '@spotter/domain/api/catalog';
import { newPost } from '@spotter/domain/posts/input';
import { dayPlan } from '@spotter/domain/spots/forecast/day-plan';
import { toNewPost } from '@/features/posts/composer/draft';
import { draftFormat } from '@/features/posts/composer/draft-format';
import { planFormat } from '@/features/spots/forecast/plan-format';
import { outboxFormat } from '@/platform/outbox/format';
import { undoCallsOf } from '@/platform/outbox/undo';
import { recordStore } from '@/platform/storage/record-store';
import { releasedDraft, releasedItems, releasedPlan } from './released-records';

async function opened(format, records) {
  for (const record of records)
    await AsyncStorage.setItem(`records/${format.name}/anna/${record.id}`, JSON.stringify(record));
  return recordStore(format, 'anna').all();
}

const callsOf = ({ uploads = [], call }) =>
  [...uploads.flatMap(({ start, finish, check }) => [start, finish, check]), call].filter(Boolean);

test("the release's outbox opens whole, and today's API takes each of its calls", async () => {
  const items = await opened(outboxFormat, releasedItems);
  expect(items.map(callsOf)).toMatchObject(releasedItems.map(callsOf));
  for (const { key, request } of items.flatMap(callsOf)) {
    for (const part of ['params', 'query', 'body']) {
      const problem = endpoints[key][part]?.safeParse(request[part] ?? {}).error?.message;
      expect([key, problem]).toEqual([key, undefined]);
    }
  }
});

test("the release's calls are made once, in the lanes that their endpoints declare today", async () => {
  const items = (await opened(outboxFormat, releasedItems)).filter(({ call }) => call);
  expect(new Set(items.map(({ call }) => call.changeId ?? '')).size).toBe(items.length);
  expect(items.filter(({ call }) => call.key.includes('/spots/')).map(({ lane }) => lane)).toEqual([
    'spots',
    'spots',
  ]);
});

test("the release's edit of a comment cannot bring it back", () => {
  const written = releasedItems.find(({ lane }) => lane.startsWith('comment:'));
  expect(outboxFormat.upgrade({ ...written, meta: { ...written.meta, isNew: false } })).toMatchObject({
    meta: written.call.request.body.postId,
    call: {
      key: 'PATCH /comments/:id',
      request: { params: { id: written.meta.id }, body: { body: 'Schön!' } },
    },
  });
});

test('an upload of the release may have begun, so discarding it is told to the server', async () => {
  const begun = (await opened(outboxFormat, releasedItems)).filter((item) => item.begun);
  expect(begun.flatMap(undoCallsOf).map(({ key }) => key)).toEqual([
    'DELETE /posts/:id',
    'DELETE /messages/:id',
    'DELETE /attachments/:id',
  ]);
});

test("the release's drafts make the same post as then, also one that comes back from the outbox", async () => {
  const [[draft], [pending]] = [
    await opened(draftFormat, [releasedDraft]),
    await opened(outboxFormat, releasedItems),
  ];
  const asReleased = newPost.parse(releasedItems[0].uploads[0].start.request.body);
  for (const each of [draft, draftFormat.upgrade(pending.meta)]) {
    expect(newPost.parse(toNewPost(each, new Date()))).toEqual(asReleased);
    expect(each.files[0].edited.edit.layers).toMatchObject([{ text: 'FRA', x: 0.5, y: 0.8 }]);
  }
});

test("the release's saved plan opens in today's shape, and its rare aircraft is still rare", async () => {
  const [plan] = await opened(planFormat, [releasedPlan]);
  expect(dayPlan.safeParse(plan).error?.message).toBeUndefined();
  expect(plan).toMatchObject(releasedPlan);
  expect(plan.entries[0].sighting.traits).toEqual(['rare']);
});
