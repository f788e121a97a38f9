import type { Message } from '@spotter/domain/chat/endpoints';
import { skipToken, useQuery } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import { AttachmentView } from '@/features/attachments';
import { Row } from '@/ui/lists/row';
import { Photo } from '@/ui/pictures/photo';
import { LinkedText } from '@/ui/text/linked-text';
import { useTexts } from '../texts';
import { useGiphy } from '../use-giphy';

const LINK_ICONS = { flight: Plane, spot: MapPin, event: CalendarDays };

function GiphyPicture({ id }: { id: string }) {
  const t = useTexts();
  const giphy = useGiphy();
  const { data: gif } = useQuery({
    queryKey: ['giphy', id],
    queryFn: giphy ? () => giphy.byId(id) : skipToken,
    // A reconnect must not spend the key's hourly calls on GIFs that are known.
    staleTime: 'static',
    meta: { persist: false },
  });
  return (
    <Photo
      uri={gif?.url}
      alt={gif?.title || t('gif')}
      aspectRatio={gif?.aspectRatio ?? 4 / 3}
      radius="thumbnail"
    />
  );
}

export function MessageContent({
  message: { body, attachment, gifId, link },
  onMenu,
}: {
  message: Message;
  onMenu: () => void;
}) {
  const t = useTexts();
  if (link) {
    const kind = link.split('/')[1] as keyof typeof LINK_ICONS;
    return <Row href={link} icon={LINK_ICONS[kind]} title={body} subtitle={t(kind)} onLongPress={onMenu} />;
  }
  return (
    <>
      {attachment && <AttachmentView attachment={attachment} onLongPress={onMenu} />}
      {!!gifId && <GiphyPicture id={gifId} />}
      {!!body && (
        <LinkedText onLongPress={onMenu} style={{ maxWidth: '100%' }}>
          {body}
        </LinkedText>
      )}
    </>
  );
}
