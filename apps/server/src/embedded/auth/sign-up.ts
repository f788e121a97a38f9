import { needed, Refusal, unlessRefused, type Call } from './call.ts';
import type { User } from './engine.ts';
import { mailErrand } from './errands.ts';
import { lanes } from './lanes.ts';
import { limited } from './limits.ts';
import { WORDING } from './mails.ts';
import { openSession, presentSession, presentUser } from './sessions.ts';
import { checkNewPassword, distrustSignUp, forgetLapsedSignUp, hasPassword, userWith } from './users.ts';

/** Gives the user that has the address now, and the answer for the caller, which does not show whether it is new. */
async function register(call: Call, email: string, password: string) {
  await forgetLapsedSignUp(call, email);
  const body = { email, password, name: '', userMetadata: call.input.data ?? {}, appMetadata: {} };
  // It refuses the second of two sign-ups at the same moment.
  const signUpEmail = () => call.engine.api.signUpEmail({ body });
  const shown = ((await unlessRefused(signUpEmail())) ?? (await signUpEmail())).user as User;
  const user = (await userWith(call, email)) as User;
  const isNew = user.id === shown.id;
  if (!isNew && !user.emailVerified && !(await hasPassword(call, user.id, password)))
    await distrustSignUp(call, user.id);
  return { user, shown, isNew };
}

const mailWayIn = (call: Call, { email, emailVerified }: User) =>
  emailVerified
    ? mailErrand(call, { type: 'magiclink', email }, WORDING.alreadyMember)
    : mailErrand(call, { type: 'signup', email });

export async function signUp(call: Call) {
  const [email, password] = [needed(call, 'email'), needed(call, 'password')];
  checkNewPassword(password);
  const inTurn = () => call.use(lanes).newcomers(() => register(call, email, password));
  if (call.settings.SMTP_URL) {
    return limited(call, 'mail', email, async () => {
      const { user, shown } = await inTurn();
      await mailWayIn(call, user);
      return presentUser(shown);
    });
  }
  // Only a server on loopback has no mail, and there an address needs no proof.
  const { user, isNew } = await inTurn();
  if (!isNew) throw new Refusal(422, 'user_already_exists', 'This address has an account.');
  await call.engine.store.updateUser(user.id, { emailVerified: true });
  return presentSession(call, await openSession(call, user.id));
}

/** Answers the same whether or not the address has an account. */
async function mailOnRequest(call: Call, send: (email: string, user?: User) => Promise<void> | undefined) {
  const email = needed(call, 'email');
  await limited(call, 'mail', email, async () => send(email, await userWith(call, email)));
  return {};
}

export function resendConfirmation(call: Call) {
  if (call.input.type !== 'signup') throw new Refusal(400, 'validation_failed', 'The type is "signup".');
  return mailOnRequest(call, (_, user) => user && mailWayIn(call, user));
}

export const mailRecovery = (call: Call) =>
  mailOnRequest(call, (email, user) => user && mailErrand(call, { type: 'recovery', email }));

export const mailMagicLink = (call: Call) =>
  mailOnRequest(call, (email, user) => {
    const { data, create_user: mayCreate = true } = call.input;
    return user || mayCreate
      ? mailErrand(call, { type: 'magiclink', email, data, network: call.network })
      : undefined;
  });
