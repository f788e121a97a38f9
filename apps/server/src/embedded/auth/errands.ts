import { headersOf, needed, Refusal, unlessRefused, type Call } from './call.ts';
import { asGuess } from './limits.ts';
import { makeLink, openErrands, redirectTarget, useUpLink, voidMails, type Errand } from './links.ts';
import { addressChanged, sendMail, sendNotice, WORDING } from './mails.ts';
import { openSession, presentSession, sessionWithId } from './sessions.ts';
import { distrustSignUp, userWith } from './users.ts';

interface Handling {
  /** Has Better Auth issue a code. While one is open, that is the same one. */
  issue(call: Call, errand: Errand): Promise<unknown>;
  /** Does what the mail was for, and gives a session's token. Nothing where the code is wrong. */
  redeem(call: Call, errand: Errand, otp: string): Promise<string | undefined>;
}

const confirmSignUp: Handling = {
  issue: ({ engine }, { email }) =>
    engine.api.sendVerificationOTP({ body: { email, type: 'email-verification' } }),
  async redeem(call, { email }, otp) {
    if ((await userWith(call, email))?.emailVerified) return undefined;
    const confirmed = await unlessRefused(call.engine.api.verifyEmailOTP({ body: { email, otp } }));
    return confirmed && openSession(call, confirmed.user.id);
  },
};

const signIn: Handling = {
  issue: ({ engine }, { email }) => engine.api.sendVerificationOTP({ body: { email, type: 'sign-in' } }),
  async redeem(call, { email, data }, otp) {
    const before = await userWith(call, email);
    const userMetadata = data ?? {};
    const signedIn = await unlessRefused(
      call.engine.api.signInEmailOTP({ body: { email, otp, userMetadata }, headers: headersOf(call) }),
    );
    // This mail shows who owns the address, but not who signed up with it.
    if (signedIn && before?.emailVerified === false) await distrustSignUp(call, before.id);
    return signedIn?.token;
  },
};

const changeAddress: Handling = {
  async issue(call, { email, sessionId }) {
    const headers = headersOf(call, (await sessionWithId(call, sessionId))?.session.token);
    return unlessRefused(call.engine.api.requestEmailChangeEmailOTP({ body: { newEmail: email }, headers }));
  },
  async redeem(call, { email, sessionId }, otp) {
    const { api } = call.engine;
    const asker = await sessionWithId(call, sessionId);
    if (!asker) return undefined;
    const headers = headersOf(call, asker.session.token);
    if (!(await unlessRefused(api.changeEmailEmailOTP({ body: { newEmail: email, otp }, headers }))))
      return undefined;
    await api.revokeOtherSessions({ headers });
    await voidMails(call, asker.user.email);
    await sendNotice(call, asker.user.email, addressChanged(email));
    // A code is typed where it was asked for. A link may be opened on any device.
    return call.input.email ? asker.session.token : openSession(call, asker.user.id);
  },
};

const HANDLING = { signup: confirmSignUp, magiclink: signIn, recovery: signIn, email_change: changeAddress };

const codeFor = (call: Call, errand: Errand) =>
  call.engine.codeFrom(() => HANDLING[errand.type].issue(call, errand));

export async function mailErrand(call: Call, errand: Errand, wording = WORDING[errand.type]) {
  const code = await codeFor(call, errand);
  if (code) await sendMail(call, errand.email, wording, { code, link: await makeLink(call, errand) });
}

async function redeem(call: Call, errand: Errand, code: string | undefined) {
  const sessionToken = code && (await HANDLING[errand.type].redeem(call, errand, code));
  if (sessionToken) await voidMails(call, errand.email);
  return sessionToken;
}

async function redeemLink(call: Call, token: string) {
  const errand = await useUpLink(call, token);
  return errand && redeem(call, errand, await codeFor(call, errand));
}

/** A member cannot know which kind of mail holds their code, so it is tried once on each kind that is open. */
async function redeemCode(call: Call, email: string, code: string) {
  const open = await openErrands(call, email);
  const fromHere = ({ network }: Errand) => Number(network === call.network);
  const tried = new Set();
  for (const errand of open.toSorted((a, b) => fromHere(b) - fromHere(a))) {
    const kind = errand.sessionId ?? HANDLING[errand.type];
    if (tried.has(kind) || (errand.type === 'email_change') !== (call.input.type === 'email_change'))
      continue;
    tried.add(kind);
    // A stranger's request must not name the account.
    const sessionToken = await redeem(call, { ...errand, data: fromHere(errand) ? errand.data : null }, code);
    if (sessionToken) return sessionToken;
  }
  return undefined;
}

const EXPIRED = 'The code or link is wrong or has expired.';

export async function verify(call: Call) {
  const link = call.input.token_hash;
  const byCode = (email: string) =>
    asGuess(call, 'code', email, () => redeemCode(call, email, needed(call, 'token')));
  const sessionToken = await (link ? redeemLink(call, link) : byCode(needed(call, 'email')));
  if (!sessionToken) throw new Refusal(403, 'otp_expired', EXPIRED);
  return presentSession(call, sessionToken);
}

/** Leads back to the app, with the session or the error in the fragment. */
export async function followLink(call: Call) {
  const sessionToken = await redeemLink(call, call.input.token ?? '');
  const outcome = sessionToken
    ? { ...(await presentSession(call, sessionToken)), user: undefined, type: call.input.type }
    : { error: 'access_denied', error_code: 'otp_expired', error_description: EXPIRED };
  const fields = Object.entries(outcome).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  return Object.assign(redirectTarget(call), {
    hash: String(new URLSearchParams(fields as [string, string][])),
  });
}
