import { eventEndpoints, eventInput } from '@spotter/domain/events/endpoints';
import { editing, type Saving } from '../../core/http/editing.ts';
import { implement } from '../../core/http/implement.ts';
import { calendarFile } from './calendar-file.ts';
import { cancelEvent, deleteEvent, listEvents, readEvent, saveEvent } from './events.ts';
import { answer, listAttendees } from './rsvps.ts';

const putEvent = (scope: Saving<typeof eventInput>) => saveEvent(scope, scope.params.id, scope.body);

export const eventRoutes = implement(eventEndpoints, {
  'GET /events': (scope) => listEvents(scope, scope.query),
  'GET /events/:id': (scope) => readEvent(scope, scope.params.id),
  'PUT /events/:id': putEvent,
  'PATCH /events/:id': editing('events', eventInput, putEvent, readEvent),
  'POST /events/:id/cancel': (scope) => cancelEvent(scope, scope.params.id),
  'DELETE /events/:id': (scope) => deleteEvent(scope, scope.params.id),
  'PUT /events/:id/rsvp': ({ db, params, body }) => answer(db, params.id, body.answer),
  'GET /events/:id/attendees': (scope) => listAttendees(scope, scope.params.id, scope.query),
  'GET /events/:id/calendar.ics': async (scope) =>
    calendarFile(scope, await readEvent(scope, scope.params.id)),
});
