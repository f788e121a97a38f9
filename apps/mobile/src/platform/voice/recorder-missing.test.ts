import { startRecording } from './recorder';

const mockLoaded = jest.fn();
jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));
jest.mock('@siteed/audio-studio', () => {
  mockLoaded();
  throw new Error("Cannot find native module 'AudioStudio'");
});

test('without its native part the library is never loaded, since Metro would report its error as fatal', async () => {
  await expect(startRecording()).rejects.toMatchObject({ code: 'recorder_missing' });
  expect(mockLoaded).not.toHaveBeenCalled();
});
