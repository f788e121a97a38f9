import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { textOfCode } from '@/platform/language/error-text';
import { useCommonTexts } from '../texts';

const FORMAT_TEXTS = { email: 'notEmail', date: 'notDate', time: 'notTime', url: 'notUrl' } as const;

/** A `refine` names its text by an error code: `{ params: { code: 'ends_before_start' } }`. */
function issueText(issue: z.core.$ZodIssue) {
  const t = useCommonTexts.translate;
  if (issue.code === 'custom') return textOfCode(issue.params?.code, 'invalid_input');
  if (issue.input === undefined || issue.input === null || String(issue.input).trim() === '')
    return t('required');
  if (issue.code === 'too_small') {
    return t(issue.origin === 'string' ? 'tooShort' : 'tooSmall', { limit: Number(issue.minimum) });
  }
  if (issue.code === 'too_big') {
    return t(issue.origin === 'string' ? 'tooLong' : 'tooBig', { limit: Number(issue.maximum) });
  }
  const text = issue.code === 'invalid_format' && FORMAT_TEXTS[issue.format as keyof typeof FORMAT_TEXTS];
  return text ? t(text) : textOfCode('invalid_input');
}

/** Words each issue after the parse, because a schema's own English message for the API would win over an error map. */
export const resolverOf = (schema: z.ZodType<FieldValues, FieldValues>) =>
  zodResolver(
    z.custom<FieldValues>().transform((values, context) => {
      const { data, error } = schema.safeParse(values, { reportInput: true });
      for (const issue of error?.issues ?? [])
        context.addIssue({ code: 'custom', path: issue.path, message: issueText(issue) });
      return data ?? z.NEVER;
    }),
  );
