import { z } from 'zod';
import { endpoint } from './endpoint';
import { idSchema, instantSchema, lineSchema, localeSchema } from './fields';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_MINUTES = 60;

export const emailSchema = z
  .string('required')
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254, 'too_long')
  .regex(z.regexes.email, 'invalid_email');

/** A password that is being checked. It is never trimmed. */
export const passwordSchema = z.string('required').min(1, 'required').max(MAX_PASSWORD_LENGTH, 'too_long');

export const newPasswordSchema = passwordSchema
  .min(MIN_PASSWORD_LENGTH, { error: 'password_too_short', abort: true })
  // An emoji is two units of a string's length.
  .refine((password) => [...password].length >= MIN_PASSWORD_LENGTH, 'password_too_short');

export const secretSchema = z.string('required').trim().min(1, 'required').max(500, 'too_long');

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  biometricEnabled: z.boolean(),
  /** The language of the user's alerts and mail. */
  locale: localeSchema,
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

const useCookie = z
  .boolean()
  .optional()
  .describe('For browsers: the refresh token travels in an HttpOnly cookie, and never in a body.');

export const tokensSchema = z.object({
  accessToken: z.string(),
  /** Left out with `useCookie`. */
  refreshToken: z.string().optional(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({
  user: userSchema,
  signOutToken: z.string().optional().describe('Ends this session at /auth/logout, and opens nothing.'),
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const registrationSchema = z.object({
  displayName: lineSchema(80),
  email: emailSchema,
  password: newPasswordSchema,
  locale: localeSchema.optional(),
  inviteToken: secretSchema.optional().describe('Lets the invited address register while registration is closed.'),
});
export type Registration = z.infer<typeof registrationSchema>;

export const passwordChangeSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const authOptionsSchema = z.object({ registrationOpen: z.boolean(), mailEnabled: z.boolean() });
export type AuthOptions = z.infer<typeof authOptionsSchema>;

const refreshBodySchema = z.object({ refreshToken: secretSchema.optional(), useCookie });

export const authEndpoints = {
  options: endpoint({
    method: 'GET',
    path: '/auth/options',
    summary: 'Tell whether registration is open and whether this server sends mail',
    access: 'public',
    response: authOptionsSchema,
  }),
  register: endpoint({
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account and sign in',
    access: 'public',
    body: registrationSchema.extend({ useCookie }),
    response: signedInSchema,
  }),
  login: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: credentialsSchema.extend({ useCookie }),
    response: signedInSchema,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair of tokens',
    access: 'public',
    body: refreshBodySchema,
    response: tokensSchema,
  }),
  logout: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session of a refresh token or a sign-out token',
    access: 'public',
    body: refreshBodySchema.extend({ signOutToken: secretSchema.optional() }),
  }),
  forgotPassword: endpoint({
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Mail a password reset link. The answer is the same for an unknown address',
    access: 'public',
    body: z.object({ email: emailSchema }),
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a password with a reset token, and end every session',
    access: 'public',
    body: z.object({ token: secretSchema, newPassword: newPasswordSchema }),
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password, and end every other session',
    access: 'user',
    body: passwordChangeSchema,
  }),
};
