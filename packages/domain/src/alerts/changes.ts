import { NOTHING, type Changes } from '../api/change.ts';
import { defineRecords, inField } from '../api/records.ts';
import type { alertEndpoints } from './endpoints.ts';
import type { Rule } from './rule.ts';

const rules = defineRecords<Rule>('rules', { 'GET /alerts/rules': inField('rules') });

const savedRule = {
  outdates: ['GET /alerts/rules', 'GET /onboarding'],
  shows: (_: unknown, { answer }: { answer?: Rule }) => [rules.refresh(answer)],
} as const;

export const alertChanges = {
  'PUT /alerts/rules/:id': savedRule,
  'PATCH /alerts/rules/:id': savedRule,
  'DELETE /alerts/rules/:id': {
    outdates: ['GET /alerts/rules'],
    shows: ({ params }) => [rules.remove(params.id)],
  },
  'PUT /alerts/rules/:id/active': savedRule,
  'DELETE /alerts/rules/:id/active': savedRule,
  'POST /alerts/preview': NOTHING,
} satisfies Changes<typeof alertEndpoints>;
