import { ApiError } from '@spotter/domain/api/errors';
import { usePreferences } from '../device/preferences';
import { defineErrorTexts, errorText } from './error-text';
import { formats } from './format';
import { defineTexts } from './texts';

const { translate } = defineTexts('test', {
  de: { photos_one: '{{count}} Foto', photos_other: '{{count}} Fotos', by: '{{name}} in {{place}}' },
  en: { photos_one: '{{count}} photo', photos_other: '{{count}} photos', by: '{{name}} at {{place}}' },
});

afterEach(() => usePreferences.setState({ language: 'system' }));

test('plurals follow the count and the chosen language', () => {
  expect([0, 1, 2].map((count) => translate('photos', { count }))).toEqual(['0 Fotos', '1 Foto', '2 Fotos']);
  usePreferences.setState({ language: 'en' });
  expect(translate('photos', { count: 1 })).toBe('1 photo');
});

test.each(['{{place}}', '$t(photos_one)', '<b>&', '$&'])('the name %s stays text', (name) => {
  expect(translate('by', { name, place: 'FRA' })).toBe(`${name} in FRA`);
});

test('an error is told by its code, never by its message', () => {
  defineErrorTexts({ de: { too_far: 'Zu weit weg.' }, en: { too_far: 'Too far away.' } });
  expect(errorText(new ApiError('too_far', 'distance > 500'))).toBe('Zu weit weg.');
  expect(errorText(new ApiError('unheard_of', 'secret detail'))).toBe('Das hat nicht geklappt.');
  expect(errorText(new TypeError('x is undefined'))).toBe('Das hat nicht geklappt.');
});

test.each([
  [-59, 'gerade eben'],
  [-60, 'vor 1 Min.'],
  [-2.9 * 3600, 'vor 2 Std.'],
  [-24 * 3600, 'vor 1 Tag'],
  [3 * 24 * 3600, 'in 3 Tagen'],
  [-8 * 24 * 3600, '14. Mai 2027'],
])('%d seconds from now is "%s"', (seconds, expected) => {
  const now = Date.parse('2027-05-22T11:00:00Z');
  expect(formats.de.relative(now + seconds * 1000, now)).toBe(expected);
});

test('times have 24 hours, spans and distances round sensibly', () => {
  expect(formats.en.time('2027-05-21T22:05:00Z', 'Europe/Berlin')).toBe('00:05');
  expect([59.6, 101].map((minutes) => formats.de.duration(minutes * 60_000))).toEqual([
    '1 Std.',
    '1 Std. 41 Min.',
  ]);
  expect([994, 996, 12_400].map(formats.de.distance)).toEqual(['990 m', '1,0 km', '12 km']);
});
