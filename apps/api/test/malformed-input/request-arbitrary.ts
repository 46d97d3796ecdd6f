import fc from 'fast-check';
import { z } from 'zod';

import { createBoundaryArbitrary, malformedValueArbitrary } from './value-arbitraries';

const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
const FORM_TYPE = 'application/x-www-form-urlencoded';
const JSON_TYPE = 'application/json';
const URL_PARAMETER_PATTERN = /:(\w+)|\*/g;

/** Valid parts of the routes that read their body as a stream, and so declare no body schema. */
const MULTIPART_VALUES_BY_URL = {
  '/clients/:id/documents': { id: undefined, title: 'Passport', file: '%PDF-1.7\n%%EOF\n' },
  '/imports': {
    sport: 'rugby',
    dryRun: 'false',
    defaultClubCountry: 'FR',
    sheetName: undefined,
    columnMapping: undefined,
    dateOrder: 'day_first',
    defaultContractStartDate: '2024-07-01',
    file: 'First name,Last name,Club,Contract end\nIssa,Keita,US Montclair,30/06/2026\n',
  },
};

const malformedBodyArbitrary = fc.record({
  contentType: fc.constantFrom(JSON_TYPE, FORM_TYPE, MULTIPART_TYPE, 'multipart/form-data', ';'),
  payload: fc.oneof(
    fc.constantFrom('', '{', '{"__proto__":{}}', '['.repeat(5_000), '%zz=%', '--boundary\r\nx'),
    malformedValueArbitrary.map((value) => JSON.stringify(value)),
  ),
});

function toTextEntries(values) {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);
}

function encodeForm(values) {
  return new URLSearchParams(toTextEntries(values)).toString();
}

export function encodeMultipart(values) {
  const parts = toTextEntries(values).map(([name, text]) => {
    const fileName = name === 'file' ? '; filename="upload.csv"' : '';
    return `--boundary\r\nContent-Disposition: form-data; name="${name}"${fileName}\r\n\r\n${text}\r\n`;
  });
  return { contentType: MULTIPART_TYPE, payload: `${parts.join('')}--boundary--\r\n` };
}

function buildUrl(urlPattern, params, query) {
  const texts = Object.fromEntries(toTextEntries(params));
  const path = urlPattern.replace(URL_PARAMETER_PATTERN, (_match, name = '*') =>
    encodeURIComponent((texts[name] ?? '').toWellFormed()),
  );
  return `${path}?${encodeForm(query)}`;
}

/** Returns `validValues` with at most two fields replaced, so that most requests reach a handler. */
function createMutationArbitrary(validValues, fieldSchemas, recordIds) {
  const replacements = Object.keys(validValues).map((name) =>
    fc
      .oneof(
        { arbitrary: createBoundaryArbitrary(fieldSchemas[name] ?? {}, recordIds), weight: 3 },
        malformedValueArbitrary,
      )
      .map((value) => ({ [name]: value })),
  );
  if (replacements.length === 0) return fc.constant({});
  return fc
    .array(fc.oneof(...replacements), { maxLength: 2 })
    .map((changes) => Object.assign({}, validValues, ...changes));
}

function createFieldsArbitrary(zodSchema, knownValues, recordIds) {
  const jsonSchema = z.toJSONSchema(zodSchema ?? z.object({}), {
    io: 'input',
    unrepresentable: 'any',
  });
  const objectSchemas = jsonSchema.allOf ?? jsonSchema.anyOf ?? [jsonSchema];
  const fieldSchemas = Object.assign({}, ...objectSchemas.map(({ properties }) => properties));
  const validValues = Object.keys(fieldSchemas).map((name) => [name, knownValues[name]]);
  return createMutationArbitrary(Object.fromEntries(validValues), fieldSchemas, recordIds);
}

function createParamsArbitrary({ url }, knownValues, recordIds) {
  const names = [...url.matchAll(URL_PARAMETER_PATTERN)].map(([, name = '*']) => name);
  const validValues = Object.fromEntries(names.map((name) => [name, knownValues[name] ?? 'x']));
  const fieldSchemas = { id: { type: 'string', format: 'uuid' } };
  return fc.oneof(
    fc.constant(validValues),
    createMutationArbitrary(validValues, fieldSchemas, recordIds),
  );
}

function createBodyArbitrary({ method, url, schema }, knownValues, recordIds) {
  if (method === 'GET') return fc.constant({});
  const multipartValues = MULTIPART_VALUES_BY_URL[url];
  // With a stored record's id, a POST would only return that record.
  const fields = createFieldsArbitrary(schema?.body, { ...knownValues, id: undefined }, recordIds);
  const wellFormedBody = multipartValues
    ? createMutationArbitrary(multipartValues, {}, recordIds).map(encodeMultipart)
    : fields.map((values) => ({ contentType: JSON_TYPE, payload: JSON.stringify(values) }));
  return fc.oneof(
    { arbitrary: wellFormedBody, weight: 12 },
    wellFormedBody.map((body) => ({ ...body, payload: body.payload.slice(0, -20) })),
    fields.map((values) => ({ contentType: FORM_TYPE, payload: encodeForm(values) })),
    malformedBodyArbitrary,
  );
}

/** Returns requests for `route`. `knownValues` has a valid value for each field name that it can. */
export function createRequestArbitrary(route, knownValues, recordIds) {
  return fc
    .tuple(
      createParamsArbitrary(route, knownValues, recordIds),
      createFieldsArbitrary(route.schema?.querystring, {}, recordIds),
      createBodyArbitrary(route, knownValues, recordIds),
    )
    .map(([params, query, body]) => ({ url: buildUrl(route.url, params, query), ...body }));
}
