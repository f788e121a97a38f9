import { z } from 'zod';

export const billingSettings = {
  NAMI_WEBHOOK_SECRET: z
    .string()
    .optional()
    .describe("The signing secret of Nami's webhook. Without it, only admins grant premium."),
};
