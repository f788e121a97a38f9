import { z } from 'zod';
import { profileChange } from './endpoints.ts';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt reads no further. */
export const MAX_PASSWORD_LENGTH = 72;

const email = z.string().trim().toLowerCase().pipe(z.email());
const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const emailInput = z.object({ email });
export const passwordInput = z.object({ password: newPassword });
export const signInInput = z.object({ email, password: z.string().min(1) });

export const termsInput = z.object({
  displayName: profileChange.shape.displayName.unwrap(),
  acceptedTerms: z.boolean().refine(Boolean, { params: { code: 'terms_required' } }),
});

export const signUpInput = termsInput.extend({
  email,
  password: newPassword,
});

/** Codes are often pasted with a space in the middle. */
export const codeInput = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .min(6)
    .max(10),
});
