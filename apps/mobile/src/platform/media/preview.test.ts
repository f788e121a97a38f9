import { makePreview } from './preview';

const mockFrame = { release: jest.fn() };
const mockPlayer = {
  replaceAsync: jest.fn(),
  generateThumbnailsAsync: jest.fn(async () => [mockFrame]),
  release: jest.fn(),
};
jest.mock('expo-video', () => ({ createVideoPlayer: () => mockPlayer }));

test("a clip's frame is asked for in seconds, and the player is let go", async () => {
  const clip = { file: 'file:///clip.mov', kind: 'video', type: 'video/quicktime' } as const;
  const preview = await makePreview(clip, { edge: 160, timeMs: 1500 });
  expect(preview.source).toBe(mockFrame);
  expect(mockPlayer.generateThumbnailsAsync).toHaveBeenCalledWith([1.5], { maxWidth: 160, maxHeight: 160 });
  expect(mockPlayer.release).toHaveBeenCalled();
});
