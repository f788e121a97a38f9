import * as fc from 'fast-check';

export interface JsonSchema {
  type?: string | string[];
  const?: unknown;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  format?: string;
  pattern?: string;
  examples?: string[];
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  items?: JsonSchema;
  minItems?: number;
  maxItems?: number;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

/** Ids and codes that exist, so that requests get past the first look-up. */
export interface Known {
  ids: string[];
  words: string[];
}

const AWKWARD_TEXT = [
  "'); --",
  '%_\\',
  '<b>&amp;',
  '=1+1',
  '\u202e\u200d',
  '🛫'.repeat(9),
  'a:* & !(',
  '../x',
  ' ',
  '["x"]',
  '[1,2]',
];
const EDGE_DAYS = [
  '0000-01-01',
  '0001-01-01',
  '1969-12-31',
  '2027-02-06',
  '2027-02-07',
  '2027-03-28',
  '9999-12-31',
];
const WRONG: unknown[] = [
  null,
  true,
  -1,
  1e308,
  2 ** 31,
  0.5,
  '',
  '\0',
  '\ud800',
  'x'.repeat(5000),
  [],
  [[[]]],
  {},
  { constructor: 1 },
];

function text(
  { format, pattern, examples = [], minLength = 0, maxLength = 200 }: JsonSchema,
  known: Known,
): fc.Arbitrary<unknown> {
  const day = fc.constantFrom(...EDGE_DAYS);
  if (format === 'uuid') return fc.oneof({ arbitrary: fc.constantFrom(...known.ids), weight: 4 }, fc.uuid());
  if (format === 'date') return day;
  if (format === 'date-time') return day.map((each) => `${each}T23:30:00Z`);
  const candidates = [
    ...examples,
    ...known.words,
    ...AWKWARD_TEXT,
    ...EDGE_DAYS.flatMap((each) => [each, each.slice(0, 7), `${each}T23:30:00`]),
  ];
  const fitting = candidates.filter(
    (each) => new RegExp(pattern ?? '').test(each) && each.length <= maxLength,
  );
  const free = fc.string({
    unit: 'grapheme',
    minLength,
    maxLength: Math.max(minLength, Math.min(maxLength, 12)),
  });
  if (fitting.length === 0) return free;
  return pattern ? fc.constantFrom(...fitting) : fc.oneof(fc.constantFrom(...fitting), free);
}

function number({ type, minimum = -(2 ** 53 - 1), maximum = 2 ** 53 - 1 }: JsonSchema) {
  const small = [0, 1, 4, 50, ...(type === 'number' ? [8.57] : [])].filter(
    (each) => each >= minimum && each <= maximum,
  );
  return fc.constantFrom(minimum, maximum, ...small);
}

/** Values that the schema allows, with its edges among them. With `spoil`, some parts are of the wrong kind. */
export function valuesOf(schema: JsonSchema, known: Known, spoil: boolean): fc.Arbitrary<unknown> {
  const part = (child: JsonSchema) => {
    const allowed = valuesOf(child, known, spoil);
    const whole = child.type === 'object';
    return spoil && !whole ? fc.oneof({ arbitrary: allowed, weight: 4 }, fc.constantFrom(...WRONG)) : allowed;
  };
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (choices) return fc.oneof(...choices.map(part));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'string':
      return text(schema, known);
    case 'number':
    case 'integer':
      return number(schema);
    case 'boolean':
      return fc.boolean();
    case 'array': {
      const { items = {}, minItems = 0, maxItems = Infinity } = schema;
      return fc.array(part(items), { minLength: minItems, maxLength: Math.min(maxItems, minItems + 2) });
    }
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(
        ([name, child]) => [name, part(child)] as const,
      );
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    default:
      return fc.constant(null);
  }
}
