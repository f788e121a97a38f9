import { afterAll, expect, test } from 'vitest';
import { PASSWORD as password, startSignInServer } from '../../testing/sign-in.ts';

const server = await startSignInServer();
afterAll(server.stop);
const { device, mailsTo, newAddress, follow, signIn } = server;

const guessPassword = (auth, email) => auth.signInWithPassword({ email, password: 'a wrong guess' });
const guessCode = (auth, email) => auth.verifyOtp({ email, token: 'wrong!', type: 'magiclink' });
const askForMail = (auth, email) => auth.signInWithOtp({ email });

/** How many attempts are answered before the first that is over a limit. */
async function allowed(attempt) {
  for (let count = 0; count < 60; count++) if ((await attempt(count)).error?.status === 429) return count;
  return Infinity;
}

test("a stranger's attempts use up the stranger's limits, and the member's ways in stay open", async () => {
  const email = await server.account();
  const [owner, stranger] = [device(), device()];
  await askForMail(owner, email);
  const [{ code }] = mailsTo(email);
  const counts = [];
  for (const attempt of [guessPassword, guessCode, askForMail])
    counts.push(await allowed((count) => attempt(stranger, count % 2 ? email.toUpperCase() : email)));
  expect(counts).toEqual([10, 10, 6]);

  expect((await owner.signInWithPassword({ email, password })).error).toBeNull();
  expect((await owner.verifyOtp({ email, token: code, type: 'magiclink' })).error).toBeNull();
  expect((await owner.resetPasswordForEmail(email)).error).toBeNull();
  expect(await follow(mailsTo(email).at(-1).link)).toHaveProperty('access_token');
});

test('guessing from many addresses is stopped, while a link and a known network still get in', async () => {
  const email = await server.account();
  const home = { address: '192.0.2.7' };
  await signIn(email, home);
  await askForMail(device(), email);
  for (const attempt of [guessPassword, guessCode])
    expect(await allowed(() => attempt(device(), email))).toBe(30);
  expect(await allowed(() => askForMail(device(), email))).toBe(19);

  expect(await follow(mailsTo(email)[0].link)).toHaveProperty('access_token');
  await signIn(email, home);
});

test('the addresses of one IPv6 network count as one', async () => {
  const email = await server.account();
  expect(await allowed((count) => guessPassword(device({ address: `2001:db8::${count + 1}` }), email))).toBe(
    10,
  );
});

test('the right password uses up no limit', async () => {
  const [email, auth] = [await server.account(), device()];
  for (let count = 0; count < 12; count++)
    expect((await auth.signInWithPassword({ email, password })).error).toBeNull();
});

test('mail that could not be sent uses up no limit', async () => {
  const [email, auth] = [await server.account(), device()];
  server.post.isDown = true;
  const statuses = new Set();
  for (let count = 0; count < 8; count++) statuses.add((await askForMail(auth, email)).error?.status);
  server.post.isDown = false;
  expect([...statuses]).toEqual([503]);
  expect((await askForMail(auth, email)).error).toBeNull();
});

test('a club of 100 joins from one Wi-Fi', async () => {
  const joins = Array.from({ length: 100 }, async () => {
    const [email, auth] = [newAddress(), device({ address: '192.0.2.100' })];
    const { error } = await auth.signUp({ email, password });
    return error ?? (await auth.verifyOtp({ email, token: mailsTo(email)[0].code, type: 'signup' })).error;
  });
  expect((await Promise.all(joins)).filter(Boolean)).toEqual([]);
}, 120_000);

test('one network gets 300 mails an hour, to however many addresses', async () => {
  const auth = device();
  const asks = Array.from({ length: 301 }, () => auth.resetPasswordForEmail(newAddress()));
  const refusals = (await Promise.all(asks)).flatMap(({ error }) => error?.status ?? []);
  expect(refusals).toEqual([429]);
  expect((await askForMail(device(), newAddress())).error).toBeNull();
}, 60_000);
