import { MINUTE_MS } from '@spotter/domain/time/units';
import { headersOf, Refusal, unlessRefused, type Call } from './call.ts';
import type { SignedIn } from './engine.ts';
import { mailErrand } from './errands.ts';
import { lanes } from './lanes.ts';
import { asGuess, limited } from './limits.ts';
import { voidErrandsOf, voidMails } from './links.ts';
import { sendMail, sendNotice, WORDING } from './mails.ts';
import { hashPassword } from './passwords.ts';
import { callerOf, presentUser } from './sessions.ts';
import { checkNewPassword, forgetLapsedSignUp, hasPassword, userWith } from './users.ts';

const FRESH_MS = 10 * MINUTE_MS;

export async function mailProof(call: Call) {
  const { email } = (await callerOf(call)).user;
  const { api, codeFrom } = call.engine;
  await limited(call, 'mail', email, async () => {
    const code = await codeFrom(() =>
      api.sendVerificationOTP({ body: { email, type: 'email-verification' } }),
    );
    await sendMail(call, email, WORDING.proof, { code });
  });
  return {};
}

/** Whoever finds a phone that is signed in must not get the account. */
async function demandProof(call: Call, { session, user: { id, email } }: SignedIn) {
  const { current_password: password, nonce: otp } = call.input;
  if (password) {
    const isRight = async () => call.use(lanes).members(() => hasPassword(call, id, password));
    if (!(await asGuess(call, 'password', email, isRight)))
      throw new Refusal(400, 'current_password_invalid', 'The current password is wrong.');
  } else if (otp) {
    const isRight = () => unlessRefused(call.engine.api.verifyEmailOTP({ body: { email, otp } }));
    if (!(await asGuess(call, 'code', email, isRight)))
      throw new Refusal(422, 'reauthentication_not_valid', 'The code is wrong or has expired.');
  } else if (call.clock.now().getTime() - session.createdAt.getTime() > FRESH_MS) {
    throw new Refusal(
      400,
      'reauthentication_needed',
      'Send "current_password", or a mailed code as "nonce".',
    );
  }
}

async function changePassword(call: Call, { session, user }: SignedIn, password: string) {
  const { api, store } = call.engine;
  const inTurn = call.use(lanes).members;
  if (await inTurn(() => hasPassword(call, user.id, password)))
    throw new Refusal(422, 'same_password', 'This is the current password.');

  const headers = headersOf(call, session.token);
  await inTurn(async () =>
    (await store.findCredentialAccount(user.id))?.password
      ? store.updatePassword(user.id, await hashPassword(password))
      : api.setPassword({ body: { newPassword: password }, headers }),
  );
  await api.revokeOtherSessions({ headers });
  await voidMails(call, user.email);
  await voidErrandsOf(call, session.id);
  await store.updateUser(user.id, { appMetadata: {} });
  await sendNotice(call, user.email, WORDING.passwordChanged);
}

async function askForAddress(call: Call, { session }: SignedIn, email: string) {
  const isFree = await limited(call, 'mail', email, async () => {
    await forgetLapsedSignUp(call, email);
    if (await userWith(call, email)) return false;
    // A mistyped address from the last try must not be able to take the account.
    await voidErrandsOf(call, session.id);
    await mailErrand(call, { type: 'email_change', email, sessionId: session.id });
    return true;
  });
  if (!isFree) throw new Refusal(422, 'email_exists', 'This address has an account.');
}

export async function changeUser(call: Call) {
  const caller = await callerOf(call);
  const { user } = caller;
  const { password, data } = call.input;
  const email = call.input.email === user.email ? undefined : call.input.email;
  if (password !== undefined) checkNewPassword(password);
  if (password || email) await demandProof(call, caller);

  if (password) await limited(call, 'change', user.email, () => changePassword(call, caller, password));
  if (email) await askForAddress(call, caller, email);
  if (data) await call.engine.store.updateUser(user.id, { userMetadata: { ...user.userMetadata, ...data } });
  return { ...presentUser((await callerOf(call)).user), new_email: email };
}
