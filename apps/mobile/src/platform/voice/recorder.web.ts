import { ApiError } from '@spotter/domain/api/errors';
import type { Recording } from './types';

/** Each browser records its own format. The server turns it into one that plays everywhere. */
export async function startRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => {
    throw new ApiError('microphone_denied', 'No microphone access.');
  });
  const recorder = new MediaRecorder(stream);
  const recorded = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  recorder.start();
  return {
    stop() {
      recorder.stop();
      stream.getTracks().forEach((track) => track.stop());
      return recorded;
    },
  };
}
