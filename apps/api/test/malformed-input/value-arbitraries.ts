import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const EDGE_CASE_STRINGS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '🏉', 'İß\u0301', '\u202e', 'a\r\nb: c', '%', '_\\'],
  ...['O\'Neill"', '{a,"b}', 'NULL', '<b>', '=1+1', '__proto__', 'constructor', '-1', '1e999'],
];

const EDGE_CASES_BY_FORMAT = {
  date: ['1900-01-01', '2100-12-31', '1899-12-31', '0000-01-01', '2024-02-29', '2025-02-29'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59.999999999-23:59',
    '2025-03-01T10:00:00+23:59',
    '2025-03-01T10:00Z',
  ],
  uuid: [UNKNOWN_ID, '00000000-0000-0000-0000-000000000000'],
};

/** Values that ignore the schema. */
export const malformedValueArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, 0, -1, 0.5, 2 ** 31, 2 ** 63, 1e308, [], [null], [[]], {}),
  fc.constantFrom(...EDGE_CASE_STRINGS, 'x'.repeat(10_001)),
  fc.jsonValue({ maxDepth: 2 }),
);

function createStringArbitrary({ format, maxLength = 200 }, recordIds) {
  const formatEdgeCases = EDGE_CASES_BY_FORMAT[format];
  if (format === 'uuid') {
    const upperCaseIds = recordIds.map((id) => id.toUpperCase());
    return fc.oneof(
      ...[formatEdgeCases, recordIds, upperCaseIds].map((ids) => fc.constantFrom(...ids)),
    );
  }
  if (formatEdgeCases) return fc.constantFrom(...formatEdgeCases);
  return fc.oneof(
    fc.constantFrom(...EDGE_CASE_STRINGS),
    fc.constantFrom('語'.repeat(maxLength), 'x'.repeat(maxLength + 1)),
    fc.string({ unit: 'binary' }),
  );
}

/** Returns values at, just inside and just outside the limits of a JSON Schema. */
export function createBoundaryArbitrary(schema, recordIds) {
  function createChildArbitrary(childSchema = {}) {
    return createBoundaryArbitrary(childSchema, recordIds);
  }

  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(createChildArbitrary));
  if (schema.enum) return fc.constantFrom(...schema.enum);

  const { minimum = 0, maximum = Number.MAX_SAFE_INTEGER, maxItems = 10, properties = {} } = schema;
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.constantFrom(minimum - 1, minimum, minimum + 0.01, maximum, maximum + 1);
    case 'string':
      return createStringArbitrary(schema, recordIds);
    case 'array':
      return fc.oneof(
        fc.array(createChildArbitrary(schema.items), { maxLength: 3 }),
        fc
          .tuple(createChildArbitrary(schema.items), fc.constantFrom(2, maxItems, maxItems + 1))
          .map(([item, itemCount]) => Array(itemCount).fill(item)),
      );
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(properties).map(([name, child]) => [name, createChildArbitrary(child)]),
        ),
        { requiredKeys: schema.required ?? [] },
      );
    default:
      return malformedValueArbitrary;
  }
}
