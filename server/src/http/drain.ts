import type {FastifyInstance} from 'fastify';

const GRACE_MS = 10_000;

/** On closing, lets the requests under way finish, then drops the connections kept alive. */
export function drainOnClose(app: FastifyInstance): void {
  let underWay = 0;
  let closing = false;
  let deadline: NodeJS.Timeout | undefined;
  const dropAll = (): void => app.server.closeAllConnections();
  app.addHook('onRequest', (_request, reply, done) => {
    underWay++;
    reply.raw.once('close', () => {
      if (--underWay === 0 && closing) dropAll();
    });
    done();
  });
  app.addHook('preClose', async () => {
    closing = true;
    deadline = setTimeout(dropAll, underWay > 0 ? GRACE_MS : 0);
  });
  app.addHook('onClose', async () => clearTimeout(deadline));
}
