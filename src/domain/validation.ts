import { z } from 'zod/v3';

import { countCharacters, getNameKey, normalizeName } from './text';

/** `message` is written for the user. */
export class InvalidInputError extends Error {
  override name = 'InvalidInputError';
}

/** Returns the parsed `input`, or throws an `InvalidInputError` for its first issue. */
export function parseInput<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new InvalidInputError(result.error.issues[0]?.message);
  return result.data;
}

export function createNameSchema(maxLength: number, emptyMessage: string): z.ZodType<string> {
  return z
    .string()
    .transform(normalizeName)
    .refine((name) => getNameKey(name) !== '', emptyMessage)
    .refine((name) => countCharacters(name) <= maxLength, `Use ${maxLength} characters or fewer.`);
}
