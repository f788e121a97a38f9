import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { byId, editOf, id, instant, pageOf, pageQuery } from '../api/schemas.ts';
import { alert } from './alert.ts';
import { rule, ruleInput } from './rule.ts';

export const alertEndpoints = {
  'GET /alerts/rules': {
    summary: 'Own alert rules, and how many matches wait for the end of night mode',
    access: 'member',
    response: z.object({
      rules: z.array(rule),
      held: z.number(),
      /** Those of the rules' airports that this community does not scan. */
      unscanned: z.array(z.string()),
    }),
  },
  'PUT /alerts/rules/:id': {
    summary: 'Save a rule and check it at once. Past the free limit the answer is `rule_limit`.',
    access: 'member',
    params: byId,
    body: ruleInput,
    response: rule,
  },
  'PATCH /alerts/rules/:id': {
    summary: 'Change some fields of a rule, and check it at once',
    access: 'member',
    params: byId,
    body: editOf(ruleInput),
    response: rule,
  },
  'DELETE /alerts/rules/:id': { summary: 'Delete a rule', access: 'member', params: byId },
  'PUT /alerts/rules/:id/active': {
    summary: 'Turn a paused rule on and check it at once. Past the free limit the answer is `rule_limit`.',
    access: 'member',
    params: byId,
    response: rule,
  },
  'DELETE /alerts/rules/:id/active': {
    summary: 'Pause a rule',
    access: 'member',
    params: byId,
    response: rule,
  },
  'POST /alerts/preview': {
    summary: 'How many alerts a rule would have given over the days on record',
    access: 'member',
    body: ruleInput,
    response: z.object({ count: z.number(), days: z.number() }),
  },
  'GET /alerts/history': {
    summary: 'Alerts received, bundle by bundle, newest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(z.object({ id, createdAt: instant, read: z.boolean(), alerts: z.array(alert) })),
  },
} satisfies Endpoints;
