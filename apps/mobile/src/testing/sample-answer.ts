import { z } from 'zod';

export const SAMPLE_ID = '11111111-1111-4111-8111-111111111111';

const BY_FORMAT = {
  uuid: SAMPLE_ID,
  'date-time': new Date().toISOString(),
  date: '2026-10-10',
  time: '12:00',
};

/** Strings whose form the schemas do not describe, by the name of their field. */
const BY_NAME: [RegExp, string][] = [
  [/timeZone/, 'Europe/Berlin'],
  [/[uU]rl$/, 'https://community.example/file/'],
  [/[aA]irport|^(iata|code)$|^from$|^to$/, 'FRA'],
  [/[rR]egistration/, 'D-ABYT'],
  [/^airline$/, 'DLH'],
  [/At$/, '2026-10-10T12:00:00'],
  [/^month$/, '2026-10'],
  [/^night|^time$/, '22:00'],
];

function sample(schema, name = '') {
  if (name === 'nextCursor') return null;
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  const [variant] = schema.anyOf ?? schema.oneOf ?? [];
  if (variant) return sample(variant, name);
  if (schema.allOf) return Object.assign({}, ...schema.allOf.map((part) => sample(part)));

  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, field]) => [key, sample(field, key)]),
      );
    case 'array':
      return (schema.prefixItems ?? [schema.items]).map((item) => sample(item, name));
    case 'string':
      return BY_FORMAT[schema.format] ?? BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? 'Text';
    case 'boolean':
      return false;
    case 'number':
    case 'integer':
      return Math.max(1, schema.minimum ?? 1);
    default:
      return null;
  }
}

/** A value in the shape of a response schema, with one item in each list and each optional field filled. */
export const sampleAnswer = (schema: z.ZodType) => sample(z.toJSONSchema(schema, { unrepresentable: 'any' }));
