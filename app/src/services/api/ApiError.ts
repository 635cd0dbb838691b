import type {ErrorBody, ErrorCode} from '@coffee/domain';

/** The server's codes, and four for a call that got no answer from it. */
export type FailureCode =
  ErrorCode | 'offline' | 'timeout' | 'no_answer' | 'device';

export class ApiError extends Error {
  readonly code: FailureCode;
  /** A message for each field, by a path such as `lines.0.qty`. */
  readonly fields: Record<string, string> | undefined;
  readonly current: unknown;
  /** 0 where our server did not answer, so that a write may or may not have happened. */
  readonly status: number;

  constructor({code, message, fields, current}: ErrorBody, status = 0) {
    super(message);
    this.name = 'ApiError';
    this.code = code as FailureCode;
    this.fields = fields;
    this.current = current;
    this.status = status;
  }

  get body(): ErrorBody {
    const {code, message, fields, current} = this;
    return {code, message, fields, current};
  }

  /** Whether the same request would be refused again. */
  get isRefusal(): boolean {
    const {status} = this;
    return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
  }
}

/** A save that got no clear answer. Its edit stays in the outbox, since the server may have it already. */
export class KeptError extends ApiError {
  /** False once the edit has been refused or discarded after all. */
  readonly isKept: () => boolean;

  constructor({body, status}: ApiError, isKept: () => boolean) {
    const message = `${body.message} This edit is kept on this device and will be sent once.`;
    super({...body, message}, status);
    this.isKept = isKept;
  }
}

export const failedWith = (
  error: unknown,
  ...codes: FailureCode[]
): error is ApiError => error instanceof ApiError && codes.includes(error.code);

export const offlineError = (): ApiError =>
  new ApiError({
    code: 'offline',
    message: 'The server cannot be reached. Connect and try again.',
  });

export const signedOutError = (): ApiError =>
  new ApiError({code: 'unauthorized', message: 'Sign in again.'}, 401);
