import { parseRegistration } from '@spotter/domain/aircraft/registration';
import { day } from '@spotter/domain/api/schemas';
import { berlinInstantOf } from '@spotter/domain/time/berlin';
import { tipFields, tipInput, type TipInput } from '@spotter/domain/tips/tip';
import { z } from 'zod';

/** The time is typed on the airport's clock, wherever the member is. */
export const tipForm = tipFields
  .extend({
    registration: z
      .string()
      .transform((text) => text.trim() || null)
      .refine((text) => !text || parseRegistration(text), { params: { code: 'invalid_registration' } }),
    expectedAt: z
      .object({ day, time: z.iso.time({ precision: -1 }) })
      .transform((parts) => new Date(berlinInstantOf(`${parts.day}T${parts.time}:00`)).toISOString()),
  })
  .transform((values): z.input<typeof tipInput> => values)
  .pipe(tipInput) satisfies z.ZodType<TipInput>;

export type TipFormValues = z.input<typeof tipForm>;
