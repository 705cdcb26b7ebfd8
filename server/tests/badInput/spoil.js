import fc from 'fast-check';
import { badValues } from './badValues.js';

const alternatives = (schema) =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(alternatives).filter(({ type }) => type !== 'null') ?? [schema];

/** Each place in a value that its schema describes, given or not. A list stands for its first item. */
function* fieldsOf(described, value, path) {
  for (const schema of alternatives(described)) {
    if (path.length > 1 || path[0] === 'body') yield { schema, path, value };
    for (const [name, field] of Object.entries(schema.properties ?? {})) {
      if (value || path.length === 1) yield* fieldsOf(field, value?.[name], [...path, name]);
    }
    if (schema.items) yield* fieldsOf(schema.items, value?.[0], [...path, 0]);
  }
}

function withValueAt(whole, [step, ...rest], value) {
  const copy = typeof step === 'number' ? [...(whole ?? [])] : { ...whole };
  copy[step] = rest.length > 0 ? withValueAt(copy[step], rest, value) : value;
  return copy;
}

function schemasOf({ parameters = [], requestBody }) {
  const among = (place) => ({
    properties: Object.fromEntries(
      parameters.filter((one) => one.in === place).map(({ name, schema }) => [name, schema]),
    ),
  });
  const body = requestBody?.content['application/json']?.schema;
  return { params: among('path'), query: among('query'), ...(body && { body }) };
}

/** An address is text, and cannot hold half a character. */
const inAddress = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value).toWellFormed());

/**
 * Copies of a valid request, each with one field spoiled, from the route's OpenAPI `operation`. `each` is how many are
 * drawn for a field; the `seed` makes it the same ones every time.
 */
export function spoiled(request, operation, { realIds, each, seed }) {
  const fields = Object.entries(schemasOf(operation)).flatMap(([part, schema]) => [
    ...fieldsOf(schema, request[part], [part]),
  ]);
  return fields.flatMap(({ schema, path, value }, at) => {
    const { telling, mistyped } = badValues(schema, String(path.at(-1)), value, realIds);
    const draw = (values, count) => {
      const length = Math.min(count, values.length);
      const subset = fc.subarray(values, { minLength: length, maxLength: length });
      return fc.sample(subset, { seed: seed + at, numRuns: 1 })[0];
    };
    return [...draw(telling, each), ...draw(mistyped, Math.ceil(each / 2))].map((bad) => ({
      ...withValueAt(request, path, path[0] === 'body' ? bad : inAddress(bad)),
      change: `${path.join('.')} = ${JSON.stringify(bad)?.slice(0, 80)}`,
    }));
  });
}
