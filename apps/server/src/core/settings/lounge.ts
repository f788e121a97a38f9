import { z } from 'zod';

export const loungeSettings = {
  REPLICATE_TOKEN: z.string().optional().describe('Turns on the AI spotter.'),
  REPLICATE_MODEL: z
    .string()
    .default('anthropic/claude-4.5-haiku')
    .describe('A chat model that takes `prompt` and `system_prompt`.'),
  REPLICATE_LENGTH_FIELD: z
    .string()
    .default('max_tokens')
    .describe("That model's name for the longest answer."),
  REPLICATE_URL: z.url().default('https://api.replicate.com').describe("Replicate's address."),
};
