import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { systemClock } from '../core/clock.ts';
import { serveOnLoopback } from '../testing/loopback.ts';
import { twilio } from './chat/twilio.ts';
import { replicate } from './language-model/replicate.ts';
import { youTube } from './streams/youtube.ts';

const description = (name) => JSON.parse(readFileSync(`../shared/api-specs/${name}.json`, 'utf8'));

const received = [];
let answer;
const vendor = await serveOnLoopback(async (request) => {
  const { pathname: path, searchParams } = new URL(request.url);
  const [method, query] = [request.method.toLowerCase(), [...searchParams.keys()]];
  received.push({ method, path, query, headers: request.headers, body: await request.text() });
  return Response.json(answer(method, path));
});
afterAll(vendor.stop);
beforeEach(() => void (received.length = 0));

function operationIn({ paths }, { method, path }) {
  const template = Object.keys(paths).find((each) =>
    new RegExp(`${each.replace(/{\w+}/g, '[^/]+')}$`).test(path),
  );
  expect(paths[template] ?? {}, path).toHaveProperty(method);
  return paths[template][method];
}

test('each call to Twilio has a path, query and fields that its description names', async () => {
  answer = () => ({ participants: [{ sid: 'MB1', identity: 'leaver' }], meta: {} });
  const account = { serviceSid: 'IS1', keySid: 'SK1', keySecret: 'secret', url: vendor.url };
  const carrier = twilio(account, systemClock);
  await carrier.setMembers('room', ['newcomer']);
  await carrier.announce('room', 'message');
  await carrier.setMembers('room', []);
  await carrier.erase('leaver');
  await carrier.probe();

  const api = description('twilio-conversations.openapi');
  expect(received).toHaveLength(8);
  for (const request of received) {
    const { parameters, requestBody } = operationIn(api, request);
    const form = requestBody?.content['application/x-www-form-urlencoded'].schema.properties ?? {};
    expect(parameters.map(({ name }) => name)).toEqual(expect.arrayContaining(request.query));
    expect(Object.keys(form)).toEqual(expect.arrayContaining([...new URLSearchParams(request.body).keys()]));
  }
});

test("a prediction is asked for and polled as Replicate's description says", async () => {
  answer = (method) => ({ id: 'p1', status: method === 'post' ? 'starting' : 'succeeded', output: ['Yes'] });
  const settings = {
    REPLICATE_URL: vendor.url,
    REPLICATE_MODEL: 'owner/name',
    REPLICATE_LENGTH_FIELD: 'max_tokens',
  };
  await replicate(settings).complete({ system: 'Be brief.', prompt: 'Any A380?' });

  const api = description('replicate.openapi');
  const [creation, poll] = received;
  const { schema } = operationIn(api, creation).requestBody.content['application/json'];
  const validate = new Ajv({ logger: false }).compile({ components: api.components, ...schema });
  validate(JSON.parse(creation.body));
  expect(validate.errors).toBeNull();
  expect(creation.headers.get('prefer')).toMatch(
    new RegExp(api.components.parameters.parameters_prefer_header.schema.pattern),
  );
  expect(operationIn(api, poll)).toBeDefined();
});

test('each call to YouTube has a path and query that its description names', async () => {
  const item = { contentDetails: { videoId: 'video', relatedPlaylists: { uploads: 'uploads' } } };
  answer = (_, path) => ({ kind: 'list', items: path.endsWith('videos') ? [] : [item] });
  const platform = youTube(vendor.url, 'key', 'channel');
  await platform.streams(await platform.latestVideoIds());

  const { resources, parameters: common } = description('youtube.discovery');
  expect(received).toHaveLength(3);
  for (const { path, query } of received) {
    const { list } = resources[path.split('/').at(-1)].methods;
    expect(path).toBe(`/${list.path}`);
    expect(['key', ...Object.keys({ ...common, ...list.parameters })]).toEqual(expect.arrayContaining(query));
  }
});
