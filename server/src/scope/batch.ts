import {DAY, describeFields, fieldErrors} from '@coffee/domain';
import type {BatchResult} from '@coffee/domain';
import type {z} from 'zod';
import {invalid, Refusal} from '../errors';

/** A batch from the service, in which a bad record is rejected by id and stops no other. */
export class Batch<T extends {id: string}> {
  /** The well-formed records, in the order sent. */
  readonly records: T[] = [];
  private readonly rejected: BatchResult['rejected'] = [];

  constructor(
    schema: z.ZodType<T>,
    private readonly sent: readonly unknown[],
  ) {
    for (const raw of sent) {
      const parsed = schema.safeParse(raw);
      if (parsed.success) {
        this.records.push(parsed.data);
        continue;
      }
      const id = (raw as {id?: unknown} | null)?.id;
      this.rejected.push({
        id:
          typeof id === 'string' || typeof id === 'number' ? String(id) : null,
        code: 'invalid',
        message: describeFields(fieldErrors(parsed.error)),
      });
    }
  }

  /** Visits each record. One for which `take` throws a refusal is rejected. */
  each(take: (record: T) => void): void {
    for (const record of this.records) {
      try {
        take(record);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        this.rejected.push({
          id: record.id,
          code: error.body.code,
          message: error.message,
        });
      }
    }
  }

  get result(): BatchResult {
    return {
      accepted: this.sent.length - this.rejected.length,
      rejected: this.rejected,
    };
  }
}

/** Refuses a time that no difference between clocks can explain. */
export function checkNotFuture(
  now: number,
  times: Record<string, number | null>,
): void {
  for (const field in times) {
    if ((times[field] ?? 0) > now + DAY)
      throw invalid(field, 'This time is in the future');
  }
}

/**
 * Folds a message into a record whose `facts` are final once told: it may fill in one that
 * is null, and is refused if it contradicts one. Returns `known` itself where it adds nothing.
 */
export function fillIn<Row extends object>(
  known: Row | undefined,
  told: Row,
  facts: readonly (keyof Row & string)[],
): Row {
  if (!known) return told;
  let merged = known;
  for (const fact of facts) {
    if (told[fact] === null || told[fact] === known[fact]) continue;
    if (known[fact] !== null) {
      throw new Refusal(
        'read_only',
        `This was sent before with another ${fact}, which cannot change.`,
      );
    }
    merged = {...merged, [fact]: told[fact]};
  }
  return merged;
}
