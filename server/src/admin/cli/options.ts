import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

/** Adapts a zod schema to a commander option parser. */
export function createParser<Value>(schema: z.ZodType<Value>): (argument: string) => Value {
  return argument => {
    const result = schema.safeParse(argument);
    if (!result.success) {
      throw new InvalidArgumentError(result.error.issues.map(issue => issue.message).join(' '));
    }
    return result.data;
  };
}

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `It must have at most ${maxLength} characters.`);
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, 'It must not be empty.');
}

export function createOrgOption(): Option {
  return new Option('--org <slug>', 'slug of the organisation').makeOptionMandatory();
}
