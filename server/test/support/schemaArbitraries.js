// Generates values from the engine's schemas, so that tests cover a new field without an edit.
import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import * as z from 'zod';

const MAX_ARRAY_LENGTH = 3;

const instantArbitrary = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

function createStringArbitrary({ format, maxLength }) {
  if (format === 'date-time') return instantArbitrary;
  if (format === 'date') return instantArbitrary.map((instant) => instant.slice(0, 10));
  if (maxLength) return fc.string({ unit: 'binary' });
  // Any other string is an id. Every id schema accepts this prefix, and one requires it.
  return fc.noBias(fc.uuid()).map((uuid) => `strava:${uuid}`);
}

const ARBITRARY_FACTORIES = {
  null: () => fc.constant(null),
  boolean: () => fc.boolean(),
  string: createStringArbitrary,
  integer: ({ minimum, maximum }) => fc.integer({ min: minimum, max: maximum }),
  number: ({ minimum, maximum }) =>
    fc.double({ min: minimum, max: maximum, noNaN: true, noDefaultInfinity: true }),
  array: ({ items, minItems = 0, maxItems = Infinity }) =>
    fc.array(convertJsonSchema(items), {
      minLength: minItems,
      maxLength: Math.max(minItems, Math.min(maxItems, MAX_ARRAY_LENGTH)),
    }),
  object: ({ properties, required = [], propertyNames, additionalProperties }) =>
    properties
      ? fc.record(mapValues(properties, convertJsonSchema), { requiredKeys: required })
      : fc.dictionary(convertJsonSchema(propertyNames), convertJsonSchema(additionalProperties)),
};

function convertJsonSchema(jsonSchema) {
  if ('const' in jsonSchema) return fc.constant(jsonSchema.const);
  if (jsonSchema.enum) return fc.constantFrom(...jsonSchema.enum);
  const options = jsonSchema.anyOf ?? jsonSchema.oneOf;
  if (options) return fc.oneof(...options.map(convertJsonSchema));
  return fc.oneof(...[jsonSchema.type].flat().map((type) => ARBITRARY_FACTORIES[type](jsonSchema)));
}

/** Returns an arbitrary of JSON values that schema parses unchanged. */
export function createSchemaArbitrary(schema) {
  return convertJsonSchema(z.toJSONSchema(schema))
    .map((value) => schema.safeParse(JSON.parse(JSON.stringify(value))).data)
    .filter(Boolean);
}
