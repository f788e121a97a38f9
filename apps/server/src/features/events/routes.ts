import { eventEndpoints } from '@spotter/domain/events/endpoints';
import { implement } from '../../core/http/implement.ts';
import { calendarFile } from './calendar-file.ts';
import { cancelEvent, deleteEvent, listEvents, readEvent, saveEvent } from './events.ts';
import { answer, listAttendees } from './rsvps.ts';

export const eventRoutes = implement(eventEndpoints, {
  'GET /events': (scope) => listEvents(scope, scope.query),
  'GET /events/:id': (scope) => readEvent(scope, scope.params.id),
  'PUT /events/:id': (scope) => saveEvent(scope, scope.params.id, scope.body),
  'POST /events/:id/cancel': (scope) => cancelEvent(scope, scope.params.id),
  'DELETE /events/:id': (scope) => deleteEvent(scope, scope.params.id),
  'PUT /events/:id/rsvp': ({ db, params, body }) => answer(db, params.id, body.answer),
  'GET /events/:id/attendees': (scope) => listAttendees(scope, scope.params.id, scope.query),
  'GET /events/:id/calendar.ics': async (scope) =>
    calendarFile(scope, await readEvent(scope, scope.params.id)),
});
