import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {Refusal, TooMany} from '../errors';

/** SQLite's and PostgreSQL's codes. A quota or a file size limit shows as a failed write. */
const DISK_FULL = /^(SQLITE_(FULL|IOERR_(WRITE|SHMSIZE))|53100|ENOSPC)$/;
/** The database is locked, restarting, out of connections or out of reach, or broke a deadlock. */
const PASSING =
  /^(SQLITE_BUSY.*|08...|57P0.|53300|40P01|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
/** The PostgreSQL client gives these no code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded|Client has encountered)/;

function explain(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return new Refusal('invalid', 'The body is not valid JSON.');
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    return new Refusal(
      'too_large',
      `The request is larger than ${kilobytes} KB.`,
    );
  }
  if (status === 415)
    return new Refusal('unsupported', 'Send the body as application/json.');
  if (status < 500) return new Refusal('invalid', error.message);
  if (DISK_FULL.test(error.code)) {
    return new Refusal(
      'storage_full',
      'The server’s disk is full, so nothing was saved. Free some space, then try again.',
    );
  }
  if (PASSING.test(error.code) || LOST_CONNECTION.test(error.message)) {
    return new Refusal(
      'unavailable',
      'The server cannot reach its database. Try again shortly.',
    );
  }
  return new Refusal(
    'internal',
    'Something went wrong on the server. Try again.',
  );
}

/** Answers any failure as `{code, message, fields?}`. */
export function answerFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = explain(error, request);
  if (!(error instanceof Refusal) && refusal.status >= 500)
    request.log.error(error);
  if (refusal instanceof TooMany) reply.header('retry-after', refusal.seconds);
  reply.code(refusal.status).type('application/json').send(refusal.body);
}
