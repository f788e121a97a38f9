import { moderationEndpoints } from '@spotter/domain/moderation/endpoints';
import { implement } from '../../core/http/implement.ts';

export const moderationRoutes = implement(moderationEndpoints, {
  'POST /reports': ({ db, body }) =>
    db
      .insertInto('reports')
      .values(body)
      .onConflict((repeat) => repeat.doNothing())
      .execute(),
});
