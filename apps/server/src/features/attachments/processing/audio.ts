import { join } from 'node:path';
import { AUDIO_FILE } from '@spotter/domain/attachments/files';
import {
  ffmpeg,
  input,
  probe,
  refuseIfTooLong,
  soundOf,
  statedDurationMs,
  stopAfter,
  WITHOUT_METADATA,
} from './ffmpeg.ts';
import { FileRefusal } from './refusal.ts';

const WAVEFORM_BARS = 48;
const WAVEFORM_RATE = 4000;

/** The loudness of each stretch, scaled so that the loudest is 100. */
function waveformOf(samples: Int16Array) {
  const loudness = Array.from({ length: WAVEFORM_BARS }, (_, bar) => {
    const edge = (at: number) => Math.floor((at * samples.length) / WAVEFORM_BARS);
    const stretch = samples.subarray(edge(bar), edge(bar + 1));
    return Math.sqrt(stretch.reduce((sum, sample) => sum + sample * sample, 0) / (stretch.length || 1));
  });
  const loudest = Math.max(...loudness, 1);
  return loudness.map((value) => Math.round((100 * value) / loudest));
}

/** Browsers and phones each record their own format. AAC in MP4 plays on all of them. */
export async function renderAudio(path: string, maxMs: number, folder: string) {
  const probed = await probe(path);
  const stream = soundOf(probed);
  if (!stream) throw new FileRefusal('unsupported_format');
  refuseIfTooLong(statedDurationMs(probed), maxMs);

  const sound = ['-map', `0:${stream.index}`, ...stopAfter(maxMs)];
  const [channels, bitrate] = stream.channels === 1 ? ['1', '64k'] : ['2', '160k'];
  // prettier-ignore
  const pcm = await ffmpeg(
    ...input(path),
    ...sound, ...WITHOUT_METADATA, '-c:a', 'aac', '-b:a', bitrate, '-ac', channels, '-ar', '48000',
    '-movflags', '+faststart', join(folder, AUDIO_FILE),
    ...sound, '-ac', '1', '-ar', String(WAVEFORM_RATE), '-f', 's16le', 'pipe:1',
  );
  const samples = new Int16Array(Uint8Array.from(pcm).buffer);
  const durationMs = Math.round((samples.length * 1000) / WAVEFORM_RATE);
  if (durationMs === 0) throw new FileRefusal('broken_file');
  refuseIfTooLong(durationMs, maxMs);
  return { durationMs, waveform: waveformOf(samples) };
}
