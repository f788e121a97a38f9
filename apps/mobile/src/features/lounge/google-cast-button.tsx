import { useEffect, useEffectEvent } from 'react';
import { CastButton, MediaRepeatMode, useRemoteMediaClient } from 'react-native-google-cast';
import { useColors } from '@/ui/theme';
import { size } from '@/ui/tokens';

interface GoogleCastButtonProps {
  url: string;
  label: string;
  /** Where the TV should start. */
  positionSeconds: () => number;
  onCasting: (casting: boolean) => void;
}

export default function GoogleCastButton({ url, label, positionSeconds, onCasting }: GoogleCastButtonProps) {
  const client = useRemoteMediaClient();
  const { text } = useColors();
  const follow = useEffectEvent(() => {
    onCasting(!!client);
    const items = [{ mediaInfo: { contentUrl: url, contentType: 'video/mp4' } }];
    // A queue of one, because only a queue can repeat.
    client
      ?.loadMedia({ queueData: { items, repeatMode: MediaRepeatMode.ALL, startTime: positionSeconds() } })
      .catch(() => onCasting(false));
  });
  useEffect(() => follow(), [client, url]);
  return (
    <CastButton
      accessibilityLabel={label}
      style={{ width: size.target, height: size.target, tintColor: text }}
    />
  );
}
