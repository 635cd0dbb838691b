import {describeFields, ERROR_STATUS, MINUTE} from '@coffee/domain';
import type {ErrorBody, ErrorCode} from '@coffee/domain';

/** A refusal that the caller can act on. Throwing it undoes the transaction. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    message: string,
    details: Pick<ErrorBody, 'fields' | 'current'> = {},
  ) {
    super(message);
    this.status = ERROR_STATUS[code];
    this.body = {code, message, ...details};
  }
}

export class TooMany extends Refusal {
  readonly seconds: number;

  constructor(what: string, waitMs: number) {
    const minutes = Math.ceil(waitMs / MINUTE);
    const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
    super('rate_limited', `Too many ${what}. Try again in ${wait}.`);
    this.seconds = Math.ceil(waitMs / 1000);
  }
}

export const invalidFields = (fields: Record<string, string>): Refusal =>
  new Refusal('invalid', describeFields(fields), {fields});

export const invalid = (field: string, message: string): Refusal =>
  invalidFields({[field]: message});

export function found<T>(record: T | undefined, what: string): T {
  if (record === undefined) {
    throw new Refusal(
      'not_found',
      `This ${what} does not exist, or was deleted.`,
    );
  }
  return record;
}

export function checkVersion(
  current: {version: number},
  version: number,
): void {
  if (current.version !== version) {
    throw new Refusal(
      'version_conflict',
      'This was changed elsewhere since you opened it.',
      {current},
    );
  }
}
