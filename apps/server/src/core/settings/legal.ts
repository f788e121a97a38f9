import { z } from 'zod';

const page = (name: string) =>
  z.string().trim().optional().describe(`${name}: its text, or its https address.`);

export const legalSettings = {
  LEGAL_IMPRINT: page('The legal notice (Impressum)'),
  LEGAL_PRIVACY: page('The privacy policy'),
  LEGAL_TERMS: page('The terms of use'),
};
