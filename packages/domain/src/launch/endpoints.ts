import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';

const launchItem = z.object({
  name: z.enum(['flights', 'timetable', 'spots', 'posts', 'mail', 'legal', 'lounge']),
  done: z.boolean(),
  /** The airports or settings that it is still missing for. */
  missing: z.array(z.string()),
});

export type LaunchItem = z.infer<typeof launchItem>;

export const launchEndpoints = {
  'GET /offers': {
    summary: 'Which optional parts this community has, so that an app can hide the others',
    access: 'member',
    response: z.object({ streams: z.boolean(), ai: z.boolean() }),
  },
  'GET /admin/launch': {
    summary: 'The launch checklist: what members are still missing',
    access: 'admin',
    response: z.array(launchItem),
  },
} satisfies Endpoints;
