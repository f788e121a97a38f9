import { post } from '@spotter/domain/posts/post';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/platform/data/query-client';
import { api } from '@/platform/server/api';
import { MeContext } from '@/platform/session/me';
import { useSession } from '@/platform/session/session';
import { SAMPLE_ID, sampleAnswer } from '@/testing/sample-answer';
import { FeedScreen } from './feed-screen';

const mockDrawn = [];
jest.mock('@/platform/server/api', () => ({ api: jest.fn() }));
jest.mock('@/features/posts/post-chips', () => ({ PostChips: ({ post }) => void mockDrawn.push(post.id) }));
jest.mock('@/platform/storage/shelf', () => ({
  shelf() {
    const records = new Map();
    return {
      all: async () => [...records.values()],
      put: async (record) => void records.set(record.id, record),
      remove: async (id) => void records.delete(id),
    };
  },
}));

const items = ['a', 'b', 'c'].map((id, likeCount) => ({
  type: 'post',
  id,
  post: { ...sampleAnswer(post), id, likeCount: 10 * likeCount, liked: false },
}));
const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

afterAll(() => queryClient.clear());

test('a like redraws one card', async () => {
  jest
    .mocked(api)
    .mockImplementation(async (key) =>
      key === 'GET /feed' ? { items, nextCursor: null } : { liked: true, likeCount: 12 },
    );
  useSession.setState({ status: 'signedIn', userId: SAMPLE_ID }, true);
  await renderRouter({
    index: () => (
      <QueryClientProvider client={queryClient}>
        <MeContext value={{ id: SAMPLE_ID }}>
          <FeedScreen />
        </MeContext>
      </QueryClientProvider>
    ),
  });
  await settle();
  expect(new Set(mockDrawn.splice(0))).toEqual(new Set(['a', 'b', 'c']));

  await fireEvent.press(screen.getByLabelText('Gefällt mir: 10'));
  await settle();
  expect(screen.getByLabelText('Gefällt mir: 12')).toBeSelected();
  expect(mockDrawn).toEqual(['b']);
});
