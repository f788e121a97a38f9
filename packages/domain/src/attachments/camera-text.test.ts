import { expect, test } from 'vitest';
import { cameraName, cameraSettings } from './camera-text.ts';

test.each([
  [{ make: 'Canon', model: 'Canon EOS R5' }, 'Canon EOS R5'],
  [{ make: 'NIKON CORPORATION', model: 'NIKON D3100' }, 'NIKON D3100'],
  [{ make: 'SONY', model: 'ILCE-1' }, 'SONY ILCE-1'],
  [{ make: 'Apple' }, 'Apple'],
  [{ model: 'Pixel 9' }, 'Pixel 9'],
])('%j is called %s', (camera, name) => expect(cameraName(camera)).toBe(name));

test('settings are written as photographers write them', () => {
  expect(cameraSettings({ aperture: 5.6, exposureSeconds: 0.002 }, 'de-DE')).toBe('f/5,6 · 1/500 s');
  expect(cameraSettings({ focalLengthMm: 1200, exposureSeconds: 2.5, iso: 100 }, 'en-GB')).toBe(
    '1200 mm · 2.5 s · ISO 100',
  );
});
