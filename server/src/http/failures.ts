import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {Refusal} from '../errors';

function explain(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return new Refusal('invalid', 'The body is not valid JSON.');
  }
  const status = error.statusCode ?? 500;
  if (status === 413)
    return new Refusal('too_large', 'The request is too large.');
  if (status === 415)
    return new Refusal('unsupported', 'Send the body as application/json.');
  if (status < 500) return new Refusal('invalid', error.message);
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
  const refusal = explain(error);
  if (!(error instanceof Refusal) && refusal.status >= 500)
    request.log.error(error);
  reply.code(refusal.status).type('application/json').send(refusal.body);
}
