import fc from 'fast-check';

export interface JsonSchema {
  type?: string;
  format?: string;
  enum?: unknown[];
  const?: unknown;
  minimum?: number;
  maximum?: number;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

const NASTY = fc.constantFrom<unknown>(
  ...[null, true, [], {}, [[]], [null], { length: 1 }],
  ...[0, -0, -1, 1e-9, 0.1 + 0.2, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...[
    '',
    ' ',
    'NaN',
    'Infinity',
    '5 0',
    '\0',
    'a\0b',
    '\ud800',
    'x\udfff',
    '%',
    '_',
    '\\',
    "'",
    '<b>',
    '=1+1',
  ],
  ...['क़'.repeat(300), `a${'\u0301'.repeat(3000)}`, '_p~iF~ps|U_', '~'.repeat(60), '??', '????'],
  ...[
    '0000-01-01',
    '2027-02-30',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '2099-12-31T23:59:59-23:59',
  ],
  ...['zzzzzzzzz_00000000-0000-0000-0000-000000000000', '0_x', '999999'],
);

/**
 * Mostly what the schema asks for, so that calls reach the services, with a bad value here and
 * there. `known` gives believable values by field name, such as the ids of real records.
 */
export function inputFor(
  schema: JsonSchema,
  name: string,
  known: (name: string) => unknown[],
): fc.Arbitrary<unknown> {
  const plausible = (): fc.Arbitrary<unknown> => {
    const { properties, required = [], items, minimum = 0, maximum = 1000 } = schema;
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return fc.oneof(...choices.map((choice) => inputFor(choice, name, known)));
    if (schema.enum || 'const' in schema)
      return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (properties) {
      const fields = Object.entries(properties).map(([key, field]) => [
        key,
        inputFor(field, key, known),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: required });
    }
    if (items) return fc.array(inputFor(items, name, known), { minLength: 1, maxLength: 2 });
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'null') return fc.constant(null);
    const edges = schema.type === 'string' ? [] : [minimum, maximum];
    const usual = known(name).length > 0 ? known(name) : [schema.type === 'string' ? 'Onion' : 5];
    return fc.constantFrom(...usual, ...usual, ...usual, ...edges);
  };
  return fc.oneof({ weight: 24, arbitrary: plausible() }, { weight: 1, arbitrary: NASTY });
}
