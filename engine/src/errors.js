/** A refused command. The app maps `code` and `details` to display text. */
export class CommandError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'CommandError';
    this.code = code;
    this.details = details;
  }
}

/** Returns input as parsed by a zod schema, or throws `invalidInput` with the failing field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue.path.join('.') || 'input';
  const message = `${field} is invalid (${issue.message}), received ${JSON.stringify(issue.input)}`;
  throw new CommandError('invalidInput', message, { field });
}
