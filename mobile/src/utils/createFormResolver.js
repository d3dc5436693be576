// Metro resolves `@hookform/resolvers/zod` to its CommonJS build, which bundles a second copy of
// react-hook-form: 0.13 MB of bytecode. The package's main entry point does not.
import { toNestErrors } from '@hookform/resolvers';

/** Returns a react-hook-form resolver that reports the first issue of each field of a zod schema. */
export function createFormResolver(schema, parseOptions) {
  return (values, _context, resolverOptions) => {
    const { data, error } = schema.safeParse(values, parseOptions);
    if (!error) return { values: data, errors: {} };

    const errorsByName = {};
    for (const { path, code, message } of error.issues) {
      errorsByName[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByName, resolverOptions) };
  };
}
