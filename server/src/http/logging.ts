import type {
  FastifyError,
  FastifyInstance,
  FastifyServerOptions,
} from 'fastify';

/** A database's message may quote what a user sent, so quoted text is left out. */
const describeError = ({
  name,
  code,
  message = '',
  stack = '',
}: FastifyError): {
  type: string;
  message: string;
  stack: string;
  code: string;
} => ({
  type: name,
  code,
  message: message.replace(/(["']).*\1/s, '…'),
  stack:
    stack
      .replace(message, '')
      .match(/^ {4}at .*/gm)
      ?.join('\n') ?? '',
});

/** JSON lines on standard output, with no address, header, URL or body in them. */
export const loggerOptions = (
  level: string,
): FastifyServerOptions['logger'] => ({
  level,
  stream: process.stdout,
  serializers: {err: describeError, req: ({method}) => ({method})},
  hooks: {
    logMethod(args, write) {
      // Given an error alone, the logger would copy its whole message.
      if (args[0] instanceof Error)
        write.call(this, {err: args[0]}, args[1] ?? 'Failed');
      else write.apply(this, args);
    },
  },
});

export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', ({log, method, routeOptions}, reply, done) => {
    const ms = Math.round(reply.elapsedTime * 10) / 10;
    log.info(
      {method, route: routeOptions.url, status: reply.statusCode, ms},
      'Answered',
    );
    done();
  });
}
