import { randomUUID } from 'node:crypto';
import { giphy } from '@spotter/domain/chat/giphy';
import { Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';
import { decodeJwt, decodeProtectedHeader, jwtVerify } from 'jose';
import official from 'twilio';
import { afterAll, expect, test } from 'vitest';
import { makeFriends } from '../../testing/friends.ts';
import { startLoopbackVendor } from '../../testing/loopback-vendor.ts';
import { serveOnLoopback } from '../../testing/loopback.ts';
import { startTestServer } from '../../testing/server.ts';

const [accountSid, serviceSid, keySid] = ['AC', 'IS', 'SK'].map((prefix) => prefix + '0'.repeat(32));
const conversations = new Map();
const erased = [];
let throttled = false;

const refusal = (http, status, code) => http.json({ code, status, message: 'Refused' }, status);
const inConversation = (handler) => (http) => {
  const conversation = conversations.get(http.req.param('name'));
  return conversation ? handler(http, conversation) : refusal(http, 404, 20404);
};

// Pages hold one participant, so that paging is always in use.
const twilio = new Hono()
  .basePath(`/v1/Services/${serviceSid}`)
  .use(basicAuth({ username: keySid, password: 'secret' }), async (http, next) =>
    throttled ? refusal(http, 429, 20429) : next(),
  )
  .post('/Conversations', async (http) => {
    const { UniqueName } = await http.req.parseBody();
    if (conversations.has(UniqueName)) return refusal(http, 409, 50353);
    conversations.set(UniqueName, { identities: new Set(), messages: [] });
    return http.json({}, 201);
  })
  .get(
    '/Conversations/:name/Participants',
    inConversation((http, { identities }) => {
      const page = Number(http.req.query('Page') ?? 0);
      const participants = [...identities]
        .slice(page, page + 1)
        .map((identity) => ({ sid: `MB${identity}`, identity }));
      const next = page + 1 < identities.size ? `https://twilio.example/?Page=${page + 1}` : null;
      return http.json({ participants, meta: { next_page_url: next } });
    }),
  )
  .post(
    '/Conversations/:name/Participants',
    inConversation(async (http, { identities }) => {
      identities.add((await http.req.parseBody()).Identity);
      return http.json({}, 201);
    }),
  )
  .delete(
    '/Conversations/:name/Participants/:sid',
    inConversation((http, { identities }) => {
      identities.delete(http.req.param('sid').slice(2));
      return http.body(null, 204);
    }),
  )
  .post(
    '/Conversations/:name/Messages',
    inConversation(async (http, { messages }) => {
      messages.push(await http.req.parseBody());
      return http.json({}, 201);
    }),
  )
  .delete('/Users/:identity', (http) => (erased.push(http.req.param('identity')), refusal(http, 404, 20404)));

const vendor = await serveOnLoopback(twilio.fetch);
const server = await startTestServer({
  now: new Date().toISOString(),
  settings: {
    TWILIO_URL: vendor.url,
    TWILIO_SERVICE_SID: serviceSid,
    TWILIO_ACCOUNT_SID: accountSid,
    TWILIO_KEY_SID: keySid,
    TWILIO_KEY_SECRET: 'secret',
  },
});
afterAll(() => Promise.all([server.stop(), vendor.stop()]));

test("the access token is what Twilio's own library makes", async () => {
  const member = await server.member();
  const { token, region } = (await member.api('GET /chat/delivery')).twilio;
  const { AccessToken } = official.jwt;
  const theirs = new AccessToken(accountSid, keySid, 'secret', { identity: member.id, region });
  theirs.addGrant(new AccessToken.ChatGrant({ serviceSid }));

  const { payload, protectedHeader } = await jwtVerify(token, Buffer.from('secret'));
  expect(protectedHeader).toEqual(decodeProtectedHeader(theirs.toJwt()));
  expect(payload).toEqual({
    ...decodeJwt(theirs.toJwt()),
    iat: payload.iat,
    exp: payload.iat + 3600,
    jti: `${keySid}-${payload.iat}`,
  });
});

test('Twilio follows the members and carries ids in place of Realtime, and its outage loses no message', async () => {
  const [lena, jonas, mara] = await Promise.all([server.member(), server.member(), server.member()]);
  await makeFriends(lena, jonas);
  await makeFriends(lena, mara);
  const params = { id: randomUUID() };
  await lena.api('PUT /groups/:id', { params, body: { title: 'Zaunteam', add: [jonas.id, mara.id] } });
  await server.runJobs();
  await mara.api('DELETE /conversations/:id/membership', { params });
  const send = () =>
    lena.api('PUT /messages/:id', {
      params: { id: randomUUID() },
      body: { conversationId: params.id, body: 'Geheim' },
    });
  const { id: messageId } = await send();
  await server.runJobs();

  const { identities, messages } = conversations.get(params.id);
  expect([...identities].sort()).toEqual([lena.id, jonas.id].sort());
  expect(messages).toEqual([{ Body: 'message', Attributes: JSON.stringify({ messageId }) }]);
  expect((await server.takeBroadcasts()).filter(({ event }) => event === 'message-added')).toEqual([]);

  throttled = true;
  await send();
  await expect(server.runJobs()).rejects.toThrow('429');
  throttled = false;
  expect((await jonas.api('GET /conversations/:id/messages', { params })).items).toHaveLength(2);
});

test('the purge erases the member at Twilio, where never having been there is no fault', async () => {
  const member = await server.member({ deletionRequestedAt: '2020-01-01T00:00:00Z' });
  await server.runScheduled('data-rights.purge');
  expect(erased).toEqual([member.id]);
});

test("GIPHY's search is read, and its refusals and nonsense become one error", async () => {
  const loopback = await startLoopbackVendor();
  const search = () => giphy('key', loopback.url).search('A380 & Co', 'de');
  const image = { url: 'https://media.giphy.example/a.gif?cid=1', width: '200', height: '100' };
  loopback.answer(200, { data: [{ id: 'a1', title: 'Start', images: { fixed_width: image } }] });
  expect(await search()).toEqual([{ id: 'a1', title: 'Start', url: image.url, aspectRatio: 2 }]);
  expect(loopback.last().path).toBe('/v1/gifs/search?api_key=key&rating=pg&limit=24&q=A380+%26+Co&lang=de');
  for (const [status, body] of [
    [429, { meta: { status: 429 } }],
    [401, {}],
    [200, { data: 'none' }],
  ]) {
    loopback.answer(status, body);
    await expect(search()).rejects.toMatchObject({ code: 'unavailable' });
  }
  loopback.stop();
});
