import {HEADERS} from '@coffee/domain';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import Fastify, {LogController} from 'fastify';
import type {FastifyInstance, FastifyServerOptions} from 'fastify';
import {Refusal} from '../errors';
import {handlers} from '../features/handlers';
import type {Services} from '../services';
import {answerFailure} from './failures';
import {logRequests} from './logging';
import {registerOpenApi} from './openapi';
import {registerRoutes} from './routes';

export interface AppOptions {
  /** The folder of the browser build. */
  webRoot?: string;
  logger?: FastifyServerOptions['logger'];
}

function acceptJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients name the type on a DELETE that has no body.
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => (text ? parse(request, text, done) : done(null)),
  );
}

export async function buildApp(
  services: Services,
  {webRoot, logger = false}: AppOptions,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger,
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: 4 * 1024 * 1024,
    routerOptions: {maxParamLength: 3000},
    frameworkErrors: answerFailure,
  });
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such route. See /docs.');
  });
  acceptJson(app);
  if (logger) logRequests(app);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(HEADERS.serverTime, services.clock());
    done();
  });
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:', 'https:', 'http:'],
        // The owner may point the app at another server.
        connectSrc: ['*', 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: {policy: 'cross-origin'},
  });
  // Any origin may call: nothing is allowed by cookie, only by a Bearer token.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: [
      ...Object.values(HEADERS),
      'retry-after',
      'content-disposition',
    ],
    maxAge: 7200,
  });
  await app.register(multipart);
  await registerOpenApi(app);
  registerRoutes(app, services, handlers);
  if (webRoot)
    await app.register(fastifyStatic, {root: webRoot, preCompressed: true});
  return app;
}
