import { AudioStudioModule } from '@siteed/audio-studio';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { startRecording } from './recorder';

jest.mock('expo', () => ({ requireOptionalNativeModule: () => ({}) }));
jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn() }));
jest.mock('@siteed/audio-studio', () => ({
  AudioStudioModule: {
    startRecording: jest.fn(),
    stopRecording: async () => ({ fileUri: '', compression: { compressedFileUri: 'file:///voice.m4a' } }),
  },
}));

test('without the permission nothing is recorded', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(startRecording()).rejects.toMatchObject({ code: 'microphone_denied' });
  expect(AudioStudioModule.startRecording).not.toHaveBeenCalled();
});

test('a recording ends as the compressed file', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await (await startRecording()).stop()).toBe('file:///voice.m4a');
});
