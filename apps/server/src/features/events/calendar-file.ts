import type { CommunityEvent } from '@spotter/domain/events/endpoints';
import { withoutControls } from '@spotter/domain/text/without-controls';
import ical, { ICalEventStatus } from 'ical-generator';
import type { Scope } from '../../core/http/implement.ts';

/** Times are in UTC, which no clock change can shift. */
export function calendarFile({ settings, now }: Scope, event: CommunityEvent) {
  const calendar = ical({ prodId: { company: 'Spotter', product: 'Events' } });
  calendar.createEvent({
    id: event.id,
    sequence: event.revision,
    stamp: now,
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    summary: withoutControls(event.title),
    description: withoutControls(event.description),
    location: withoutControls(event.location),
    url: `${settings.PUBLIC_URL}/event/${event.id}`,
    status: event.cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return new Response(calendar.toString(), {
    headers: {
      'content-type': 'text/calendar; charset=utf-8',
      'content-disposition': 'attachment; filename="event.ics"',
    },
  });
}
