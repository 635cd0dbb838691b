import {z} from 'zod';

export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  /** The token's account was deleted, so a device should drop what it holds of it. */
  account_deleted: 401,
  forbidden: 403,
  not_found: 404,
  /** The version is stale; `current` holds the record. */
  version_conflict: 409,
  deleted: 409,
  id_taken: 409,
  edit_window_closed: 409,
  read_only: 409,
  /** Another count is under way; `current` holds it. */
  draft_exists: 409,
  count_finished: 409,
  category_not_empty: 409,
  has_history: 409,
  /** The shop's currency, or an item's unit, is no longer the one that the figures were typed in. */
  currency_changed: 409,
  unit_changed: 409,
  total_changed: 409,
  links_unavailable: 409,
  too_large: 413,
  unsupported: 415,
  key_reused: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each field, by a path such as `lines.0.qty`. */
  fields: z.record(z.string(), z.string()).optional(),
  current: z.unknown().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

const MOST_FIELDS = 50;

/** The first message for each field of a failed check. */
export function fieldErrors(error: z.ZodError): Record<string, string> {
  const fields = new Map<string, string>();
  for (const {path, message} of error.issues.slice(0, MOST_FIELDS)) {
    const field = path.join('.') || 'body';
    if (!fields.has(field)) fields.set(field, message);
  }
  return Object.fromEntries(fields);
}

export const describeFields = (fields: Record<string, string>): string =>
  Object.entries(fields)
    .slice(0, 3)
    .map(([field, message]) => `${field}: ${message}`)
    .join('; ');
