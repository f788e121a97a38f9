import type { Show } from '@spotter/domain/lounge/endpoints';
import Cast from 'lucide-react-native/icons/cast';
import { useEffect, useRef, useState, type SyntheticEvent } from 'react';
import { toast } from '@/platform/device/toast';
import { IconButton } from '@/ui/controls/icon-button';
import { positionMs } from './position';
import { Stage } from './stage';
import { useTexts } from './texts';

export function ShowPlayer({ show }: { show: Show }) {
  const t = useTexts();
  const video = useRef<HTMLVideoElement>(null);
  // Browsers start a video by themselves only without sound.
  const [muted, setMuted] = useState(true);

  // The TV plays with this element's volume. The browser's own menu can connect one too.
  useEffect(() => {
    const remote = video.current?.remote;
    if (!remote) return;
    remote.onconnect = () => setMuted(false);
    remote.ondisconnect = () => setMuted(true);
  }, []);

  async function cast() {
    try {
      await video.current?.remote.prompt();
    } catch (error) {
      const dismissed = error instanceof DOMException && error.name === 'NotAllowedError';
      if (!dismissed) toast.info(t('noTv'));
    }
  }

  function mute(next: boolean) {
    setMuted(next);
    // In power-saving mode a browser starts nothing without a tap.
    video.current?.play().catch(() => {});
  }

  const joinIn = ({ currentTarget }: SyntheticEvent<HTMLVideoElement>) =>
    void (currentTarget.currentTime = positionMs(show) / 1000);

  return (
    <Stage
      show={show}
      muted={muted}
      onMute={mute}
      castButtons={<IconButton icon={Cast} label={t('cast')} onPress={cast} />}
    >
      <video
        ref={video}
        src={show.url}
        aria-label={t('loop')}
        autoPlay
        loop
        playsInline
        muted={muted}
        onLoadedMetadata={joinIn}
        onPlay={joinIn}
        style={{ width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </Stage>
  );
}
