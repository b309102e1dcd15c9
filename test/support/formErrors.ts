import type { FormSchema } from '../../src/domain/formFields';

/** Returns the error code of each invalid field, by its dotted path. */
export function collectErrors<Input>(
  schema: FormSchema<Input, unknown>,
  values: Input,
): Record<string, string> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}
