import { endpoints } from '@spotter/domain/api/catalog';
import { ACTION_TEXTS } from './action-texts';

test('the log has words for everything that the staff can change', () => {
  const logged = Object.entries(endpoints)
    .filter(([key, { access }]) => !key.startsWith('GET') && ['moderator', 'admin'].includes(access))
    .map(([key]) => key);
  expect(Object.keys(ACTION_TEXTS).sort()).toEqual(logged.sort());
});
