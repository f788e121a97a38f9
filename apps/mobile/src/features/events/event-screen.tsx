import { rsvpAnswer, type CommunityEvent, type RsvpAnswer } from '@spotter/domain/events/endpoints';
import { useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import { WithheldBadge } from '@/features/moderation';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { saveFile } from '@/platform/device/files';
import { openDirections } from '@/platform/device/open-external';
import { toast } from '@/platform/device/toast';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { queueWrite } from '@/platform/outbox';
import { Button } from '@/ui/controls/button';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { Labelled } from '@/ui/forms/input';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { HStack, VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { InsetMap } from '@/ui/map';
import { MapPin } from '@/ui/map/map-pin';
import { Badge } from '@/ui/status/badge';
import { StateView } from '@/ui/status/state-view';
import { LinkedText } from '@/ui/text/linked-text';
import { Text } from '@/ui/text/text';
import { Attendees } from './attendees';
import { EventMenu } from './event-menu';
import { useTexts } from './texts';

function Rsvp({ event }: { event: CommunityEvent }) {
  const t = useTexts();
  const choose = (answer: RsvpAnswer) =>
    queueWrite(
      'PUT /events/:id/rsvp',
      { params: { id: event.id }, body: { answer } },
      { label: `${t(answer)}: ${event.title}` },
    ).catch(toast.error);
  return (
    <Labelled label={t('areYouGoing')}>
      <Segmented
        aria-label={t('areYouGoing')}
        options={optionsOf(rsvpAnswer.options, t)}
        value={event.ownAnswer ?? undefined}
        onChange={choose}
      />
    </Labelled>
  );
}

function Details({ event, isOn }: { event: CommunityEvent; isOn: boolean }) {
  const t = useTexts();
  const format = useFormat();
  const { id, startsAt, endsAt, location, point } = event;
  const calendar = useApiMutation('GET /events/:id/calendar.ics', {
    onSuccess: async (file) => saveFile('event.ics', await file.text(), 'text/calendar').catch(toast.error),
  });
  const end = format.date(startsAt) === format.date(endsAt) ? format.time(endsAt) : format.dateTime(endsAt);

  return (
    <VStack gap="lg">
      <VStack gap="xs">
        {event.withheld ? (
          <WithheldBadge />
        ) : (
          event.cancelled && <Badge tone="danger" label={t('cancelled')} />
        )}
        <Text variant="title" role="heading" aria-level={2}>
          {event.title}
        </Text>
        {event.author && <Text color="muted">{t('organiser', { name: event.author.displayName })}</Text>}
      </VStack>
      <Card list>
        <Row icon={Clock} title={format.day(startsAt)} subtitle={`${format.time(startsAt)} – ${end}`} />
        <Row icon={MapPinIcon} title={location} />
      </Card>
      {!!event.description && <LinkedText selectable>{event.description}</LinkedText>}
      {isOn && <Rsvp event={event} />}
      {event.ownAnswer && event.ownAnswer !== 'no' && (
        <Button icon={MessageCircle} label={t('chat')} href={`/chat/${id}`} />
      )}
      <HStack wrap>
        <Button
          grow
          variant="secondary"
          icon={CalendarPlus}
          label={t('addToCalendar')}
          loading={calendar.isPending}
          onPress={() => calendar.mutate({ params: { id } })}
        />
        {point && (
          <Button
            grow
            variant="secondary"
            icon={Navigation}
            label={t('route')}
            onPress={() => openDirections(point)}
          />
        )}
      </HStack>
      {point && (
        <InsetMap
          height={180}
          key={`${point.lat},${point.lng}`}
          label={t('map')}
          interactive={false}
          initialView={{ center: point, zoom: 11.5 }}
          markers={[{ id, ...point, label: location, content: <MapPin icon={MapPinIcon} tone="accent" /> }]}
        />
      )}
      <Attendees eventId={id} />
    </VStack>
  );
}

export function EventScreen() {
  const t = useTexts();
  const now = useNow();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /events/:id', { params: { id } }, { staleTime: 0 });
  const isOn = !!query.data && !query.data.cancelled && Date.parse(query.data.endsAt) > now;
  return (
    <Screen
      title={t('event')}
      onRefresh={query.refetch}
      actions={query.data && <EventMenu event={query.data} isOn={isOn} />}
    >
      <StateView query={query}>{(event) => <Details event={event} isOn={isOn} />}</StateView>
    </Screen>
  );
}
