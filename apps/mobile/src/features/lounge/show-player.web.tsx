import type { Show } from '@spotter/domain/lounge/endpoints';
import Cast from 'lucide-react-native/icons/cast';
import { useRef, useState } from 'react';
import { toast } from '@/platform/toast';
import { IconButton } from '@/ui/icon-button';
import { positionMs } from './position';
import { Stage } from './stage';
import { useTexts } from './texts';

export function ShowPlayer({ show }: { show: Show }) {
  const t = useTexts();
  const video = useRef<HTMLVideoElement>(null);
  // Browsers start a video by themselves only without sound.
  const [muted, setMuted] = useState(true);

  async function cast() {
    try {
      await video.current?.remote.prompt();
      setMuted(false);
    } catch (error) {
      const dismissed = error instanceof DOMException && error.name === 'NotAllowedError';
      if (!dismissed) toast.info(t('noTv'));
    }
  }

  return (
    <Stage
      show={show}
      muted={muted}
      onMute={setMuted}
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
        onLoadedMetadata={({ currentTarget }) => void (currentTarget.currentTime = positionMs(show) / 1000)}
        style={{ width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </Stage>
  );
}
