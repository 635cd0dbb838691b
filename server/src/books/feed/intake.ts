import {describeFields, fieldErrors, LIMITS, Rejection} from '@coffee/domain';
import type {
  Cause,
  FeedName,
  FeedResult,
  Reading,
  Warning,
} from '@coffee/domain';
import type {z} from 'zod';
import {insertRows} from '../../db/bulk';
import {Refusal} from '../../errors';
import type {ShopScope} from '../../scope/shop';
import {keepNotices} from './notices';
import type {Remark} from './notices';

/** For one record. Unknown fields come last, so they crowd out nothing else. */
const MOST_WARNINGS = 20;

/** Text that no schema has checked, made fit to store. */
const storable = (text: string): string =>
  text
    .slice(0, LIMITS.serviceIdLength)
    .replace(/[\0\uD800-\uDFFF]/gu, '\uFFFD');

/** The fields that parsing dropped, such as `lines.modifiers`. */
function unknownFields(sent: unknown, parsed: unknown, path = ''): string[] {
  if (typeof parsed !== 'object' || parsed === null) return [];
  const kept = parsed as Record<string, unknown>;
  const unknown: string[] = [];
  for (const [key, value] of Object.entries(sent as object)) {
    if (unknown.length >= MOST_WARNINGS) break;
    if (!Object.hasOwn(kept, key)) {
      unknown.push(path + key);
    } else if (typeof value === 'object') {
      const inner = Array.isArray(sent) ? path : `${path}${key}.`;
      unknown.push(...unknownFields(value, kept[key], inner));
    }
  }
  return unknown;
}

function unknownField(field: string): Warning {
  const subject = storable(field);
  return {
    code: 'unknown_field',
    subject,
    message: `The field ${subject} is not known, and was not read.`,
  };
}

function invalidCause(fields: Record<string, string>): Cause {
  const [field = ''] = Object.keys(fields);
  return {
    code: 'invalid',
    subject: field.replace(/\.\d+/g, ''),
    message: describeFields(fields),
  };
}

function causeOf(error: unknown): Cause {
  if (error instanceof Rejection)
    return {code: error.code, subject: error.field, message: error.message};
  if (!(error instanceof Refusal)) throw error;
  const {code, message, fields} = error.body;
  return fields ? invalidCause(fields) : {code, message};
}

function idOf(sent: unknown): string | null {
  const id = (sent as {id?: unknown} | null)?.id;
  return typeof id === 'string' || typeof id === 'number'
    ? storable(String(id))
    : null;
}

/** One request from the service, in which a bad record is rejected by id and stops no other. */
export class Intake<T extends {id: string}> {
  /** The well-formed records, in the order sent. */
  readonly records: T[] = [];
  private readonly unread = new Map<T, string[]>();
  private readonly remarks: Remark[] = [];

  constructor(
    private readonly scope: ShopScope,
    private readonly feed: FeedName,
    schema: z.ZodType<T>,
    private readonly sent: readonly unknown[],
    /** Whatever else the request's body held. */
    beside: object = {},
  ) {
    for (const field of unknownFields(beside, {}))
      this.remarks.push({...unknownField(field), id: null, rejected: false});
    for (const raw of sent) {
      const {success, data, error} = schema.safeParse(raw);
      if (success) {
        this.records.push(data);
        this.unread.set(data, unknownFields(raw, data));
      } else {
        const cause = invalidCause(fieldErrors(error));
        this.remarks.push({...cause, id: idOf(raw), rejected: true});
      }
    }
  }

  /** Visits each record. One for which `take` throws a `Rejection` or a `Refusal` is rejected. */
  each(take: (record: T, reading: Reading) => void): void {
    for (const record of this.records) {
      const {id} = record;
      const warnings = new Map<string, Warning>();
      const warn = (warning: Warning): void => {
        if (warnings.size < MOST_WARNINGS)
          warnings.set(warning.message, warning);
      };
      try {
        take(record, {now: this.scope.now, warn});
      } catch (error) {
        this.remarks.push({...causeOf(error), id, rejected: true});
        continue;
      }
      this.unread.get(record)?.map(unknownField).forEach(warn);
      for (const warning of warnings.values())
        this.remarks.push({...warning, id, rejected: false});
    }
  }

  /** Keeps the arrival, rejections and warnings for the owner, and gives the service's answer. */
  async finish(): Promise<FeedResult> {
    const {scope, feed, remarks} = this;
    const listed = (rejected: boolean): FeedResult['rejected'] =>
      remarks
        .filter(remark => remark.rejected === rejected)
        .map(({id, code, message}) => ({id, code, message}));
    const rejected = listed(true);
    const accepted = this.sent.length - rejected.length;
    if (accepted > 0) {
      await insertRows(
        scope.db,
        'feedArrivals',
        [{shop: scope.shop.key, feed, at: scope.now}],
        {key: ['shop', 'feed'], set: ['at']},
      );
    }
    await keepNotices(scope, feed, remarks);
    return {accepted, rejected, warnings: listed(false)};
  }
}
