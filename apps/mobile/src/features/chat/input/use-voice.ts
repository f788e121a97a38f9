import { maxDurationMs } from '@spotter/domain/attachments/limits';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { toast } from '@/platform/device/toast';
import type { DeviceFile } from '@/platform/storage/types';
import { startRecording } from '@/platform/voice/recorder';
import type { Recording } from '@/platform/voice/types';
import { useTexts } from '../texts';

/** Anything shorter was a slip of the finger. */
const SHORTEST_MS = 600;
const LONGEST_MS = maxDurationMs('chat', 'audio') - 1000;

export function useVoice(onRecorded: (file: DeviceFile) => Promise<unknown>) {
  const t = useTexts();
  const [startedAt, setStartedAt] = useState<number>();
  const attempt = useRef<Promise<{ recording: Recording; since: number } | void>>(undefined);

  function start() {
    attempt.current ??= startRecording().then((recording) => {
      const since = Date.now();
      setStartedAt(since);
      return { recording, since };
    }, toast.error);
  }

  async function finish(keep: boolean) {
    const releasedAt = Date.now();
    const starting = attempt.current;
    attempt.current = undefined;
    // The finger can lift while the permission is still being asked for.
    const started = await starting;
    if (!started) return;
    setStartedAt(undefined);
    try {
      const file = await started.recording.stop();
      if (releasedAt - started.since < SHORTEST_MS) toast.info(t('holdLonger'));
      else if (keep) await onRecorded(file);
    } catch (error) {
      toast.error(error);
    }
  }

  const finishByItself = useEffectEvent(finish);
  useEffect(() => () => void finishByItself(false), []);
  useEffect(() => {
    if (!startedAt) return;
    const timer = setTimeout(() => finishByItself(true), LONGEST_MS);
    return () => clearTimeout(timer);
  }, [startedAt]);

  return { startedAt, start, finish };
}
