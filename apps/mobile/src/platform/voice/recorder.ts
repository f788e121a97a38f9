import { ApiError } from '@spotter/domain/api/errors';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import type { Recording } from './types';

/** The library throws on import where its native part is missing, as in Expo Go. */
const load = () =>
  import('@siteed/audio-studio').catch(() => {
    throw new ApiError('recorder_missing', 'This build cannot record.');
  });

export async function startRecording(): Promise<Recording> {
  const { AudioStudioModule: recorder } = await load();
  if (!(await requestRecordingPermissionsAsync()).granted)
    throw new ApiError('microphone_denied', 'No microphone access.');
  const output = {
    primary: { enabled: false },
    compressed: { enabled: true, format: 'aac', bitrate: 64_000 },
  };
  await recorder.startRecording({ sampleRate: 44_100, channels: 1, encoding: 'pcm_16bit', output });
  return { stop: async () => (await recorder.stopRecording()).compression.compressedFileUri };
}
