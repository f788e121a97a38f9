import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { PASSWORD as password, startSignInServer } from '../../testing/sign-in.ts';

const server = await startSignInServer();
afterAll(server.stop);
const { device, mailsTo, newAddress, follow } = server;

const opens = async (email, given) => !(await device().signInWithPassword({ email, password: given })).error;
const enterCode = (email, type) => device().verifyOtp({ email, token: mailsTo(email).at(-1).code, type });
const nameOf = async ({ access_token }) => {
  const headers = { authorization: `Bearer ${access_token}` };
  return (await (await fetch(`${server.url}/functions/v1/api/me`, { headers })).json()).displayName;
};

test('a sign-up works once it is confirmed, under its name', async () => {
  const email = newAddress();
  await device().signUp({ email, password, options: { data: { display_name: 'Änne' } } });
  expect((await device().signInWithPassword({ email, password })).error.code).toBe('email_not_confirmed');
  const { data } = await enterCode(email, 'signup');
  expect(await nameOf(data.session)).toBe('Änne');
  expect(data.user).toMatchObject({ email, email_confirmed_at: expect.any(String) });
  expect(await opens(email, password)).toBe(true);
  expect(await follow(mailsTo(email)[0].link)).toMatchObject({ error_code: 'otp_expired' });
});

test.each([
  ['before', ["the stranger's", password]],
  ['after', [password, "the stranger's"]],
])('a stranger who signs up %s the owner gets no password onto the account', async (_, passwords) => {
  for (const opened of [1, 0]) {
    const email = newAddress();
    for (const each of passwords)
      await device().signUp({ email, password: each, options: { data: { display_name: each } } });
    const session = await follow(mailsTo(email)[opened].link);
    expect(await opens(email, "the stranger's")).toBe(false);
    expect(await nameOf(session)).toMatch(/^Spotter /);
    const { user } = (await device().getUser(session.access_token)).data;
    expect(user.app_metadata.needs_password).toBe(true);
  }
});

test('a password from before a sign-in by mail does not count, and the answer says so', async () => {
  const email = newAddress();
  await device().signUp({ email, password });
  await device().signInWithOtp({ email });
  expect((await enterCode(email, 'magiclink')).data.user.app_metadata.needs_password).toBe(true);
  expect(await opens(email, password)).toBe(false);
});

test('the chosen password outlasts a repeat, a resend, and mails that others ask for', async () => {
  const email = newAddress();
  await device().signUp({ email, password });
  await device().signUp({ email, password });
  await device().resend({ type: 'signup', email });
  const { code } = mailsTo(email).at(-1);
  await device().signInWithOtp({ email });
  await device().resetPasswordForEmail(email);
  expect((await device().verifyOtp({ email, token: code, type: 'signup' })).error).toBeNull();
  expect(await opens(email, password)).toBe(true);
});

test('registering a known address looks the same, changes nothing, and mails its owner a way in', async () => {
  const email = await server.account();
  const [known, fresh] = await Promise.all(
    [email, newAddress()].map((each) => device().signUp({ email: each, password: 'another horse' })),
  );
  expect(Object.keys(known.data.user)).toEqual(Object.keys(fresh.data.user));
  await device().resend({ type: 'signup', email });
  expect(mailsTo(email).map(({ subject }) => subject)).toEqual(
    Array(2).fill(expect.stringContaining('already')),
  );
  expect((await enterCode(email, 'signup')).error).toBeNull();
  expect([await opens(email, password), await opens(email, 'another horse')]).toEqual([true, false]);
});

test('an unconfirmed sign-up is no member yet', async () => {
  const email = newAddress();
  const { call } = await server.signIn(await server.account());
  const found = async () => JSON.stringify(await (await call('/members?q=Zacharias')).json());
  await device().signUp({ email, password, options: { data: { display_name: 'Zacharias' } } });
  expect(await found()).not.toContain('Zacharias');
  await enterCode(email, 'signup');
  expect(await found()).toContain('Zacharias');
});

test('a sign-up that was never confirmed gives way after a day', async () => {
  const email = newAddress();
  await device().signUp({ email, password: "the stranger's" });
  await sql`update auth.users set created_at = now() - interval '25 hours' where email = ${email}`.execute(
    server.context.db,
  );
  await device().signUp({ email, password });
  await enterCode(email, 'signup');
  expect(await opens(email, password)).toBe(true);
});

test('a magic link works once, and only leads back to us', async () => {
  const email = newAddress();
  const options = { emailRedirectTo: `${server.url}.elsewhere.example`, data: { display_name: 'Mara' } };
  await device().signInWithOtp({ email, options });
  const [{ link }] = mailsTo(email);
  expect(await follow(link.replace(/token=./, 'token=~'))).toMatchObject({ error: 'access_denied' });
  const session = await follow(link);
  expect(session.target.origin).toBe(server.url);
  expect(await nameOf(session)).toBe('Mara');
  expect(await follow(link)).toMatchObject({ error_code: 'otp_expired' });
  expect((await enterCode(email, 'magiclink')).error.code).toBe('otp_expired');
});

test('a link leads back into the phone app', async () => {
  const email = newAddress();
  await device().signInWithOtp({ email, options: { emailRedirectTo: 'spotter://sign-in' } });
  expect((await follow(mailsTo(email)[0].link)).target.href).toMatch(/^spotter:\/\/sign-in#access_token=/);
});

test.each([
  ['short', 'weak_password'],
  ['x'.repeat(73), 'validation_failed'],
])('the password %s is refused', async (given, code) => {
  expect((await device().signUp({ email: newAddress(), password: given })).error.code).toBe(code);
});

test.each(['/_system/info', '/rest/v1/profiles', '/auth/v1/authorize', '/auth/v1/sign-in/email'])(
  '%s is not served',
  async (path) => expect((await fetch(server.url + path)).status).toBe(404),
);

test.each([
  '[',
  '[]',
  '{"email":["a@b.example"]}',
  '{"email":"a\\u0000@b.example"}',
  '{"email":"a@b.example","data":{"a":"\\u0000"}}',
])('the body %s is refused', async (body) => {
  expect((await fetch(`${server.url}/auth/v1/otp`, { method: 'POST', body })).status).toBe(400);
});
