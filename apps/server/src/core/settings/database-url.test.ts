import pg from 'pg';
import { expect, test } from 'vitest';
import { readSettings } from './index.ts';

function tlsOf(DATABASE_URL, others = {}) {
  const settings = readSettings({ DATABASE_URL, SIGNING_SECRET: 'x'.repeat(32), ...others });
  return new pg.Client(settings.DATABASE_URL).ssl;
}

test.each([
  'postgres://postgres.ref:p%40ss@pooler.example:6543/postgres',
  'postgres://192.0.2.1/spotter?application_name=a',
  'postgres://localhost.example/spotter',
  'postgres://localhost/spotter?host=db.example',
])('%s is reached over TLS', (url) => expect(tlsOf(url)).toBeTruthy());

test.each([
  'postgres://localhost/spotter',
  'postgres://127.0.0.1:5433/spotter',
  'postgres://[::1]/spotter',
  'postgres://localhost/spotter?host=/run/postgresql',
  'postgres://db.example/spotter?sslmode=disable',
])('%s is not', (url) => expect(tlsOf(url)).toBeFalsy());

test('a check of the certificate that the operator asked for stays', () => {
  expect(tlsOf('postgres://db.example/spotter?sslmode=verify-full')).toEqual({});
  expect(tlsOf('postgres://db.example/spotter', { PGSSLMODE: 'verify-full' })).not.toMatchObject({
    rejectUnauthorized: false,
  });
});
