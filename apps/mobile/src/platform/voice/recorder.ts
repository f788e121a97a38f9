import { ApiError } from '@spotter/domain/api/errors';
import { requireOptionalNativeModule } from 'expo';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import type { Recording } from './types';

export async function startRecording(): Promise<Recording> {
  // Without its native part, as in Expo Go, the library throws on import. Metro makes that fatal, whoever catches it.
  if (!requireOptionalNativeModule('AudioStudio'))
    throw new ApiError('recorder_missing', 'This build cannot record.');
  const { AudioStudioModule: recorder } = await import('@siteed/audio-studio');
  if (!(await requestRecordingPermissionsAsync()).granted)
    throw new ApiError('microphone_denied', 'No microphone access.');
  const output = {
    primary: { enabled: false },
    compressed: { enabled: true, format: 'aac', bitrate: 64_000 },
  };
  await recorder.startRecording({ sampleRate: 44_100, channels: 1, encoding: 'pcm_16bit', output });
  return { stop: async () => (await recorder.stopRecording()).compression.compressedFileUri };
}
