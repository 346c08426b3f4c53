import { z } from 'zod';
import { USER_ROLES } from '../../domain/fields.js';

export const profileSchema = z
  .object({
    userId: z.guid(),
    orgId: z.guid(),
    displayName: z.string(),
    email: z.string(),
    role: z.enum(USER_ROLES),
    department: z.string().nullable(),
    active: z.boolean(),
    lastSignInAt: z.iso.datetime(),
    organisation: z.object({ name: z.string(), labelFooter: z.string().nullable() }),
  })
  .meta({ id: 'Profile' });

export type Profile = z.infer<typeof profileSchema>;
