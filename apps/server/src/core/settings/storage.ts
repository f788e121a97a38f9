import { z } from 'zod';

const keyFile = z.string().transform((json, check) => {
  try {
    return z.object({ client_email: z.string(), private_key: z.string() }).parse(JSON.parse(json));
  } catch {
    check.addIssue("Expected the JSON of a service account's key file");
    return z.NEVER;
  }
});

export const storageSettings = {
  DISK_RESERVE_MB: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe('What media leaves free for the database. Without it, 2 GB or a tenth of a small disk.'),
  GCS_BUCKET: z
    .string()
    .optional()
    .describe('A private Google Cloud Storage bucket. Without it, media goes to disk.'),
  GCS_SERVICE_ACCOUNT: keyFile
    .optional()
    .describe('The JSON key of a service account with the role Storage Object Admin on that bucket.'),
  GCS_URL: z.url().default('https://storage.googleapis.com').describe("Cloud Storage's address."),
};
