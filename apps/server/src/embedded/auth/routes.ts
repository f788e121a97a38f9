import type { Call } from './call.ts';
import { changeUser, mailProof } from './change-user.ts';
import { followLink, verify } from './errands.ts';
import { callerOf, grantToken, presentUser, signOut } from './sessions.ts';
import { mailMagicLink, mailRecovery, resendConfirmation, signUp } from './sign-up.ts';

/** The parts of Supabase Auth's protocol that are served. Each gives JSON, a URL to redirect to, or nothing. */
export const authRoutes: Record<string, (call: Call) => Promise<unknown>> = {
  'POST /signup': signUp,
  'POST /otp': mailMagicLink,
  'POST /recover': mailRecovery,
  'POST /resend': resendConfirmation,
  'POST /token': grantToken,
  'POST /verify': verify,
  'GET /verify': followLink,
  'GET /user': async (call) => presentUser((await callerOf(call)).user),
  'PUT /user': changeUser,
  'GET /reauthenticate': mailProof,
  'POST /logout': signOut,
  'GET /settings': async ({ settings }) => ({
    external: { email: true },
    disable_signup: false,
    mailer_autoconfirm: !settings.SMTP_URL,
  }),
  'GET /health': async () => ({ name: 'Spotter Auth' }),
};
