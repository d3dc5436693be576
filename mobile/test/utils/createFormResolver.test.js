import * as z from 'zod';

import { createFormResolver } from '../../src/utils/createFormResolver.js';

const schema = z.object({
  race: z.object({ name: z.string().trim().min(2, 'Too short').regex(/^\w+$/, 'Not a word') }),
});

function resolveName(name) {
  return createFormResolver(schema)({ race: { name } }, undefined, { fields: {} });
}

test('valid values resolve to the output of the schema', () => {
  expect(resolveName(' Kona ')).toEqual({ values: { race: { name: 'Kona' } }, errors: {} });
});

test('a nested field has the message of its first issue', () => {
  expect(resolveName('!').errors.race.name.message).toBe('Too short');
});
