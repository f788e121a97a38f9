import { once } from 'node:events';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { PASSWORD as password, startSignInServer } from '../../testing/sign-in.ts';

const server = await startSignInServer();
afterAll(server.stop);
const { device, mailsTo, newAddress, follow, signIn } = server;

const isSignedIn = async ({ call }) => (await call('/me')).status === 200;
const newPassword = { password: 'another horse' };

async function join({ token, id }) {
  const socket = new WebSocket(`${server.url}/realtime/v1/websocket`);
  await once(socket, 'open');
  socket.send(JSON.stringify(['1', '1', `realtime:user:${id}`, 'phx_join', { access_token: token }]));
  return { socket, status: JSON.parse((await once(socket, 'message'))[0])[4].status };
}

test('a signed-out token stops at once, on every kind of route, and the other device goes on', async () => {
  const email = await server.account();
  const [phone, laptop] = [await signIn(email), await signIn(email)];
  const { session } = (await phone.auth.refreshSession()).data;
  expect(await isSignedIn(phone)).toBe(true);
  await phone.auth.signOut({ scope: 'local' });
  for (const call of [['/feed'], ['/locations'], ['/me/export'], ['/me/deletion', 'PUT']])
    expect((await phone.call(...call)).status).toBe(401);
  expect((await device().refreshSession(session)).error.code).toBe('refresh_token_not_found');
  expect((await device().getUser(phone.token)).error).not.toBeNull();
  expect(await isSignedIn(laptop)).toBe(true);
});

test("signing out closes that device's live connection, and it cannot join again", async () => {
  const email = await server.account();
  const [phone, laptop] = [await signIn(email), await signIn(email)];
  const [ofPhone, ofLaptop] = [await join(phone), await join(laptop)];
  const closed = once(ofPhone.socket, 'close', { signal: AbortSignal.timeout(5000) });
  await phone.auth.signOut({ scope: 'local' });
  await closed;
  expect((await join(phone)).status).toBe('error');
  expect(ofLaptop.socket.readyState).toBe(WebSocket.OPEN);
});

test('a reset ends all other sessions and open links, and tells the address', async () => {
  const email = await server.account();
  const lost = await signIn(email);
  const owner = device();
  await owner.resetPasswordForEmail(email);
  await owner.verifyOtp({ email, token: mailsTo(email).at(-1).code, type: 'recovery' });
  await lost.auth.signInWithOtp({ email });
  await lost.auth.updateUser({ email: 'thief@club.example' });
  const open = [mailsTo(email).at(-1), ...mailsTo('thief@club.example')];

  expect((await owner.updateUser(newPassword)).error).toBeNull();
  expect(await isSignedIn(lost)).toBe(false);
  expect((await lost.auth.updateUser({ password: "the thief's own" })).error).not.toBeNull();
  for (const { link } of open) expect(await follow(link)).toMatchObject({ error_code: 'otp_expired' });
  expect(mailsTo(email).at(-1).subject).toContain('password was changed');
  expect((await owner.refreshSession()).error).toBeNull();
  expect((await device().signInWithPassword({ email, password })).error.code).toBe('invalid_credentials');
  expect((await device().signInWithPassword({ email, ...newPassword })).error).toBeNull();
});

test.each([
  ['password', () => newPassword],
  ['address', () => ({ email: newAddress() })],
])('a session older than ten minutes proves itself before it changes the %s', async (_, change) => {
  const emails = [await server.account(), await server.account()];
  const [byPassword, byCode] = [await signIn(emails[0]), await signIn(emails[1])];
  server.clock.advance({ minutes: 11 });
  await byPassword.auth.refreshSession();
  const refusal = async ({ auth }, proof) => (await auth.updateUser({ ...change(), ...proof })).error?.code;

  expect(await refusal(byPassword)).toBe('reauthentication_needed');
  expect(await refusal(byPassword, { current_password: 'a guess' })).toBe('current_password_invalid');
  expect(await refusal(byPassword, { current_password: password })).toBeUndefined();

  await byCode.auth.reauthenticate();
  const [{ code }] = mailsTo(emails[1]);
  expect(await refusal(byCode, { nonce: 'wrong!' })).toBe('reauthentication_not_valid');
  expect(await refusal(byCode, { nonce: code })).toBeUndefined();
  expect(await refusal(byCode, { nonce: code })).toBe('reauthentication_not_valid');
});

test.each([
  ['link', ({ link }) => follow(link)],
  ['code', ({ to, code }) => device().verifyOtp({ email: to, token: code, type: 'email_change' })],
])(
  'a change of address by %s ends other sessions, tells the old address and voids its mails',
  async (_, confirm) => {
    const [old, email] = [await server.account(), newAddress()];
    const [phone, other] = [await signIn(old), await signIn(old)];
    await device().resetPasswordForEmail(old);
    const [{ link, code }] = mailsTo(old);
    expect((await phone.auth.updateUser({ email })).data.user.email).toBe(old);
    await confirm(mailsTo(email)[0]);

    expect([await isSignedIn(phone), await isSignedIn(other)]).toEqual([true, false]);
    expect(mailsTo(old).at(-1).text).toContain(email);
    expect(await follow(link)).toMatchObject({ error_code: 'otp_expired' });
    expect((await device().verifyOtp({ email: old, token: code, type: 'recovery' })).error).not.toBeNull();
    expect((await signIn(email)).id).toBe(phone.id);
  },
);

test("another member's address cannot be taken", async () => {
  const { auth } = await signIn(await server.account());
  expect((await auth.updateUser({ email: await server.account() })).error.code).toBe('email_exists');
});

test('a member sees their devices and signs one out, which ends its pushes; a stranger can do neither', async () => {
  const email = await server.account();
  const userAgent = 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0';
  const [phone, laptop] = [await signIn(email), await signIn(email, { userAgent })];
  const stranger = await signIn(await server.account());
  const pushes = () => server.context.db.selectFrom('private.pushDevices').select('address').execute();
  await phone.call('/push/devices', 'POST', { kind: 'expo', address: 'ExponentPushToken[lost]' });
  expect(await pushes()).toHaveLength(1);

  const sessions = await (await laptop.call('/me/sessions')).json();
  expect(sessions).toMatchObject([
    { current: true, browser: 'Firefox', system: 'Linux' },
    { current: false, browser: null, system: 'Android' },
  ]);
  await stranger.call(`/me/sessions/${sessions[1].id}`, 'DELETE');
  expect(await isSignedIn(phone)).toBe(true);
  await laptop.call(`/me/sessions/${sessions[1].id}`, 'DELETE');
  expect([await isSignedIn(phone), await isSignedIn(laptop)]).toEqual([false, true]);
  expect((await phone.auth.refreshSession()).error).not.toBeNull();
  expect(await pushes()).toEqual([]);
});

test('a socket that never signs in is dropped, and one that did stays', async () => {
  const member = await join(await signIn(await server.account()));
  const silent = new WebSocket(`${server.url}/realtime/v1/websocket`);
  await once(silent, 'open');
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 11_000 });
  onTestFinished(() => void vi.useRealTimers());
  await once(silent, 'close', { signal: AbortSignal.timeout(8000) });
  expect(member.socket.readyState).toBe(WebSocket.OPEN);
});
