import {DAY, MINUTE} from '../periods';
import type {Warning} from '../records/feed';

/** Why one of the service's messages cannot be applied. */
export class Rejection extends Error {
  constructor(
    readonly code:
      'invalid' | 'read_only' | 'total_changed' | 'refund_too_large',
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

/** The moment at which a message is read, and where its warnings go. */
export interface Reading {
  now: number;
  warn: (warning: Warning) => void;
}

/** Clocks that differ by less than this are not worth a warning. */
const CLOCK_SLACK = 2 * MINUTE;

/** When something happened. A time ahead of the clock becomes the moment of arrival. */
export function notAhead(
  field: string,
  sent: number,
  {now, warn}: Reading,
): number {
  if (sent > now + DAY) {
    throw new Rejection(
      'invalid',
      field,
      `${field}: This time is in the future`,
    );
  }
  if (sent >= now + CLOCK_SLACK) {
    warn({
      code: 'time_ahead',
      message: `${field} is ${Math.round((sent - now) / MINUTE)} minutes ahead of the server's clock, so the time of arrival is used.`,
    });
  }
  return Math.min(sent, now);
}

export interface Revisable {
  /** JSON: the `Origin` of each field that has one. Empty for most records. */
  origins: string;
}

/** Where a message stands among those about one record. */
export interface Rank {
  /** 1 if left out. */
  revision?: number | null;
  /** Set while an order is unfinished: how far it has come. A finished state outranks them all. */
  step?: number;
}

/** The message that gave a field its value. */
interface Origin extends Rank {
  /** The time as it was sent, where that was ahead of the clock. */
  sent?: number;
}

const originsOf = (record?: Revisable): Record<string, Origin | undefined> =>
  record?.origins ? (JSON.parse(record.origins) as Record<string, Origin>) : {};

/** A field as the service sent it, before any time was moved back to its arrival. */
export const asSent = <T extends Revisable, F extends keyof T & string>(
  record: T,
  field: F,
): T[F] | number => originsOf(record)[field]?.sent ?? record[field];

/** Whether no finished state has given a field yet. */
export const isProvisional = (record: Revisable, field: string): boolean =>
  originsOf(record)[field]?.step !== undefined;

const compareRank = (a: Rank, b: Rank = {}): number =>
  Number(a.step === undefined) - Number(b.step === undefined) ||
  (a.revision ?? 1) - (b.revision ?? 1) ||
  (a.step ?? 0) - (b.step ?? 0);

export interface Message<T> extends Rank {
  /** Undefined where it leaves a field out. Times are in milliseconds. */
  fields: Partial<T>;
  /** Those of its fields that are times. */
  times?: readonly (keyof T)[];
  /** Whether it may contradict a message of the same rank. */
  overwrites?: boolean;
}

/**
 * What a message changes in a record, or null if nothing. Each field follows the highest
 * revision that gave it, so the result does not depend on the order of arrival. Within one
 * revision a message may fill in a field but not contradict it, and only a higher one can
 * empty a field with null.
 */
export function revise<T extends Revisable>(
  known: T | undefined,
  message: Message<T>,
  reading: Reading,
): Partial<T> | null {
  const {fields, times, step} = message;
  const revision = (message.revision ?? 1) > 1 ? message.revision : undefined;
  const origins = originsOf(known);
  const changes: Record<string, unknown> = {};
  for (const field in fields) {
    const told: unknown = fields[field];
    if (told === undefined) continue;
    const origin = origins[field];
    const held: unknown = origin?.sent ?? known?.[field] ?? null;
    const isFirstWord = held === null && !origin;
    const lead = isFirstWord ? 1 : compareRank(message, origin);
    if (lead < 0 || (told === null && (lead === 0 || !revision))) continue;
    let sent = origin?.sent;
    if (told !== held) {
      if (lead === 0 && held !== null && !message.overwrites) {
        throw new Rejection(
          'read_only',
          field,
          `This was sent before with another ${field}. To correct it, send a higher revision.`,
        );
      }
      const isTime = typeof told === 'number' && times?.includes(field);
      changes[field] = isTime ? notAhead(field, told, reading) : told;
      sent = isTime && told > reading.now ? told : undefined;
    }
    const isPlain = !revision && step === undefined && !sent;
    origins[field] = isPlain ? undefined : {revision, step, sent};
  }
  const kept = JSON.stringify(origins).replace(/^{}$/, '');
  if (kept !== (known?.origins ?? '')) changes.origins = kept;
  return Object.keys(changes).length > 0 ? (changes as Partial<T>) : null;
}

/** An instant of a message in milliseconds. One that is null or left out stays so. */
export const sentTime = <Absent extends null | undefined = never>(
  instant: string | Absent,
): number | Absent =>
  typeof instant === 'string' ? Date.parse(instant) : instant;
