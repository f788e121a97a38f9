import { useEffect, useEffectEvent } from 'react';
import { CastButton, MediaRepeatMode, useRemoteMediaClient } from 'react-native-google-cast';
import { toast } from '@/platform/device/toast';
import { useColors } from '@/ui/theme/theme';
import { size } from '@/ui/theme/tokens';
import { useTexts } from './texts';

interface GoogleCastButtonProps {
  url: string;
  /** Where the TV should start. */
  positionSeconds: () => number;
  onCasting: (casting: boolean) => void;
}

export default function GoogleCastButton({ url, positionSeconds, onCasting }: GoogleCastButtonProps) {
  // iOS suspends the session in the background while the TV plays on. Coming back must not start the show anew.
  const client = useRemoteMediaClient({ ignoreSessionUpdatesInBackground: true });
  const t = useTexts();
  const { text } = useColors();
  const follow = useEffectEvent(() => {
    onCasting(!!client);
    const items = [
      {
        mediaInfo: {
          contentUrl: url,
          contentType: 'video/mp4',
          metadata: { type: 'generic' as const, title: t('lounge') },
        },
      },
    ];
    // A queue of one, because only a queue can repeat.
    client
      ?.loadMedia({ queueData: { items, repeatMode: MediaRepeatMode.ALL, startTime: positionSeconds() } })
      .catch(() => {
        onCasting(false);
        toast.error(t('castFailed'));
      });
  });
  useEffect(() => follow(), [client, url]);
  return (
    <CastButton
      accessibilityLabel={t('cast')}
      style={{ width: size.target, height: size.target, tintColor: text }}
    />
  );
}
