import {z} from 'zod';
import {LIMITS} from '../limits';
import {anyId, instant, text, uuid, version} from './fields';

export const email = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .max(254)
  .regex(
    z.regexes.html5Email,
    'Enter an e-mail address such as you@example.com',
  );
export const newPassword = z
  .string()
  .min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`)
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);
const password = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(LIMITS.passwordMax);
export const secretToken = z.string().min(1).max(500);

export const credentials = z.object({email, password});
export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

/** The claims of an access token: `sub` is the owner and `sid` the sign-in. */
export interface AccessClaims {
  sub: string;
  sid: string;
  exp: number;
}

export const passwordChange = z.object({
  password: newPassword,
  /** Not needed in the first hour of a sign-in by link. */
  currentPassword: password.optional(),
});

export const ownerSchema = z.object({
  id: uuid,
  authUserId: uuid,
  name: z.string(),
  email: z.string(),
  createdAt: instant,
  /** Whether this sign-in may set a password without the current one. */
  canResetPassword: z.boolean(),
});
export type Owner = z.infer<typeof ownerSchema>;

export const accountDeletion = z.object({
  /** The name of one of the owner's shops, or the e-mail address of an owner with none. */
  shopName: text(254),
});

export const pushTokenInput = z.object({
  token: text(4096).min(1),
  platform: text(20).min(1),
});

export const serviceKeySchema = z.object({
  id: anyId,
  shopId: uuid,
  /** The key's last four characters. */
  hint: z.string(),
  createdAt: instant,
  /** When the service last sent anything with it, to the minute. */
  lastUsedAt: instant.nullable(),
  version,
});
export type ServiceKey = z.infer<typeof serviceKeySchema>;
