import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import { afterAll, expect, test } from 'vitest';
import { systemClock } from '../../core/clock.ts';
import { startLoopbackVendor } from '../../testing/loopback-vendor.ts';
import { eraseAtMoEngage, moEngageSender } from './moengage.ts';

const vendor = await startLoopbackVendor();
afterAll(vendor.stop);
vendor.answer(200, { status: 'Success' });

const settings = {
  MOENGAGE_PUSH_URL: vendor.url,
  MOENGAGE_API_URL: vendor.url,
  MOENGAGE_WORKSPACE_ID: 'workspace',
  MOENGAGE_PUSH_KEY: 'push key',
  MOENGAGE_DATA_KEY: 'data key',
};

function faultsOfLastRequest(api, schema) {
  const { components } = JSON.parse(readFileSync(`../shared/api-specs/moengage-${api}.openapi.json`, 'utf8'));
  const validate = new Ajv({ strict: false, logger: false }).compile({
    components,
    $ref: `#/components/schemas/${schema}`,
  });
  validate(vendor.last().json);
  return validate.errors;
}

test("a push fits MoEngage's API description", async () => {
  const message = {
    id: '1',
    title: 'D-ABYT',
    body: 'Landet',
    link: '/alerts',
    alerts: [{ sightingId: '1' }],
  };
  await moEngageSender(settings).send({ address: 'member' }, message);
  expect(faultsOfLastRequest('push', 'PushRequest')).toBeNull();
});

test("an erasure fits MoEngage's API description", async () => {
  await eraseAtMoEngage({ settings, clock: systemClock }, 'member');
  expect(faultsOfLastRequest('gdpr', 'GdprRequest')).toBeNull();
});
