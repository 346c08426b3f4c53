import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, USER_MAX_LENGTHS } from '../../domain/fields.js';
import { textSchema } from '../../http/schemas.js';
import { profileSchema } from '../profile/schemas.js';

/** Normalises an email to its stored form. A malformed one is just unknown at sign-in. */
export const emailSchema = textSchema.trim().toLowerCase().min(1).max(USER_MAX_LENGTHS.email);

export const signInRequestSchema = z
  .object({ email: emailSchema, password: z.string().min(1).max(MAX_PASSWORD_LENGTH) })
  .meta({ id: 'SignInRequest' });

export const tokenResponseSchema = z
  .object({ accessToken: z.string(), expiresAt: z.iso.datetime() })
  .meta({ id: 'TokenResponse' });

export const signInResponseSchema = z
  .object({ ...tokenResponseSchema.shape, profile: profileSchema })
  .meta({ id: 'SignInResponse' });

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
