import { posts } from '@spotter/domain/posts/changes';
import { QueryObserver } from '@tanstack/react-query';
import { learn, noteLoad } from './answers';
import { queryClient } from './query-client';

const PAGE = ['GET /posts/:id', 'one', { params: { id: 'a' } }];
const LIST = ['GET /posts', 'pages', {}];
const post = (id, likeCount = 0) => ({ id, likeCount });
const pages = (...lists) => ({ pages: lists.map((items) => ({ items })), pageParams: lists.map(() => null) });
const listed = () => queryClient.getQueryData(LIST).pages.map(({ items }) => items);

/** Starts a load, and gives the function that answers it. */
function load(queryKey) {
  let arrive;
  const queryFn = (context) => {
    noteLoad(context);
    return new Promise((resolve) => (arrive = resolve));
  };
  const done = new QueryObserver(queryClient, { queryKey, queryFn }).refetch();
  return (answer) => (arrive(answer), done);
}

afterEach(() => queryClient.clear());

test('an answer that was on its way does not undo a confirmed change', async () => {
  const answer = load(PAGE);
  learn(posts.change('a', () => ({ likeCount: 1 })));
  await answer(post('a'));
  expect(queryClient.getQueryData(PAGE)).toEqual(post('a', 1));
});

test.each([
  ['first', [0, 1]],
  ['last', [1, 0]],
])(
  'of two answers about a record, the one asked for later holds if the other arrives %s',
  async (_, order) => {
    const [list, page] = [load(LIST), load(PAGE)];
    const arrivals = [() => list(pages([post('a', 1)])), () => page({ ...post('a', 2), hidden: false })];
    for (const index of order) await arrivals[index]();
    expect(listed()).toEqual([[post('a', 2)]]);
    expect(queryClient.getQueryData(PAGE)).toMatchObject(post('a', 2));
  },
);

test('a change leaves an answer as stale as it was, with its pages and its other records', () => {
  queryClient.setQueryData(LIST, pages([post('a'), post('b')], [post('c')]), { updatedAt: 5 });
  void queryClient.invalidateQueries({ refetchType: 'none' });
  const [[untouched]] = listed();
  learn(posts.remove('b'));
  expect(listed()).toEqual([[post('a'), post('c')], []]);
  expect(listed()[0][0]).toBe(untouched);
  expect(queryClient.getQueryState(LIST)).toMatchObject({ dataUpdatedAt: 5, isInvalidated: true });
});
