import { endpoints } from '@spotter/domain/api/catalog';
import { screen } from '@testing-library/react-native';
import { queryClient } from '@/platform/data/query-client';
import { api } from '@/platform/server/api';
import { renderScreen } from '@/testing/render-screen';
import { SAMPLE_ID, sampleAnswer } from '@/testing/sample-answer';
import { PostScreen } from './post-screen';

jest.mock('@/platform/server/api', () => ({ api: jest.fn() }));

const sampleOf = (key) => sampleAnswer(endpoints[key].response);
const post = sampleOf('GET /posts/:id');
const media = ['a', 'b', 'c'].map((id) => ({ ...post.media[0], id, kind: 'image' }));
const [comment] = sampleOf('GET /posts/:id/comments').items;
const comments = Array.from({ length: 107 }, (_, index) => ({
  ...comment,
  id: `${index}`,
  body: `Nr. ${index + 1}`,
}));

jest.mocked(api).mockImplementation(async (key, { query } = {}) => {
  if (key === 'GET /posts/:id') return { ...post, media };
  if (key !== 'GET /posts/:id/comments') return sampleOf(key);
  if (query?.cursor) return new Promise(() => {});
  return { items: (query?.newestFirst ? [...comments].reverse() : comments).slice(0, 3), nextCursor: 'more' };
});

afterAll(() => queryClient.clear());

test('of many comments the latest show, in the order they were written', async () => {
  await renderScreen(<PostScreen />, { query: `id=${SAMPLE_ID}` });
  const shown = screen.getAllByText(/^Nr\. /);
  ['Nr. 105', 'Nr. 106', 'Nr. 107'].forEach((body, index) => expect(shown[index]).toHaveTextContent(body));
  expect(screen.getByText('Frühere Kommentare')).toBeOnTheScreen();
});

test('the page opens on the photo that was tapped', async () => {
  await renderScreen(<PostScreen />, { query: `id=${SAMPLE_ID}&photo=3` });
  expect(screen.getByText('3/3')).toBeOnTheScreen();
});
