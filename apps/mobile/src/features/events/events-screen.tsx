import type { CommunityEvent } from '@spotter/domain/events/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useApiPages } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { IconButton } from '@/ui/controls/icon-button';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { DateTile } from '@/ui/dates/date-tile';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { Badge } from '@/ui/status/badge';
import { useTexts } from './texts';

const LISTS = ['coming', 'past'] as const;

function EventRow({ event }: { event: CommunityEvent }) {
  const t = useTexts();
  const format = useFormat();
  const { cancelled, ownAnswer } = event;
  const status = cancelled ? 'cancelled' : ownAnswer !== 'no' && ownAnswer;
  return (
    <Row
      tall
      href={`/event/${event.id}`}
      leading={<DateTile instant={event.startsAt} />}
      title={event.title}
      subtitle={`${format.dateTime(event.startsAt)} · ${t('goingCount', { count: event.goingCount })}\n${event.location}`}
      trailing={status ? <Badge tone={cancelled ? 'danger' : 'accent'} label={t(status)} /> : undefined}
    />
  );
}

export function EventsScreen() {
  const t = useTexts();
  const [list, setList] = useState<(typeof LISTS)[number]>('coming');
  const past = list === 'past';
  const events = useApiPages('GET /events', { query: { past } });
  const plan = { label: t('plan'), href: '/event/edit' };
  return (
    <Screen title={t('events')} scroll={false} actions={<IconButton icon={Plus} {...plan} />}>
      <PagedList
        query={events}
        header={<Segmented options={optionsOf(LISTS, t)} value={list} onChange={setList} />}
        empty={{ text: t(past ? 'emptyPast' : 'empty'), action: plan }}
        renderItem={(event) => <EventRow event={event} />}
      />
    </Screen>
  );
}
