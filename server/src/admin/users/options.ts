import { Option } from 'commander';
import { z } from 'zod';
import { USER_MAX_LENGTHS, USER_ROLES } from '../../domain/fields.js';
import { emailSchema } from '../../features/auth/schemas.js';
import {
  createOptionalTextSchema,
  createParser,
  createRequiredTextSchema,
} from '../cli/options.js';

export const parseName = createParser(createRequiredTextSchema(USER_MAX_LENGTHS.display_name));
export const parseDepartment = createParser(createOptionalTextSchema(USER_MAX_LENGTHS.department));

const parseEmail = createParser(
  emailSchema.regex(z.regexes.unicodeEmail, 'It must be an email address.'),
);

export function createEmailOption(): Option {
  return new Option('--email <email>', 'email that the account signs in with')
    .argParser(parseEmail)
    .makeOptionMandatory();
}

export function createRoleOption(): Option {
  return new Option('--role <role>', 'role shown in the profile').choices(USER_ROLES);
}

export function createPasswordStdinOption(): Option {
  return new Option('--password-stdin', 'read the password from stdin instead of generating one');
}
