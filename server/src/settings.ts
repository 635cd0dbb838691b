import {isIP} from 'node:net';
import {describeFields, fieldErrors} from '@coffee/domain';
import ipaddr from 'ipaddr.js';
import {z} from 'zod';

const whole = (min: number, max: number): z.ZodCoercedNumber => {
  const error = `use a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};
const address = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({protocol, error: `use an address such as ${example}`}).optional();

const isNetwork = (text: string): boolean =>
  ['loopback', 'uniquelocal'].includes(text) ||
  isIP(text) > 0 ||
  ipaddr.isValidCIDR(text);

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65_535).default(4680),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'use an address such as postgres://user@host/database',
    )
    .optional(),
  PUBLIC_URL: address(/^https?$/, 'https://shop.example.com').refine(
    url => !url || /^\w+:\/\/[^/?#]+\/?$/.test(url),
    'use a host name of its own, with no path',
  ),
  TRUST_PROXY: z
    .string()
    .refine(
      list => list.split(',').every(part => isNetwork(part.trim())),
      'list the addresses of your proxies, such as 10.0.0.0/8',
    )
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().optional(),
  PUSH_WEBHOOK_URL: address(/^https?$/, 'https://push.example.com/alerts'),
  PUSH_WEBHOOK_SECRET: z
    .string()
    .min(16, 'use at least 16 characters')
    .optional(),
  ACCESS_TOKEN_SECONDS: whole(1, 86_400).default(900),
  REQUESTS_PER_MINUTE: whole(1, 1e9).default(6000),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error'], 'use info, warn or error')
    .default('info'),
});

export type Settings = z.infer<typeof schema>;

/** Reads the settings from environment variables. An empty one counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(`Bad setting. ${describeFields(fieldErrors(result.error))}`);
}
