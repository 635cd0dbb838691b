import path from 'node:path';
import {HEADERS, MINUTE} from '@coffee/domain';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import Fastify, {LogController} from 'fastify';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyServerOptions,
} from 'fastify';
import {Refusal} from '../errors';
import {handlers} from '../features/handlers';
import type {Services} from '../services';
import {drainOnClose} from './drain';
import {answerFailure} from './failures';
import {acceptJson, BODY_LIMITS} from './json';
import {logRequests} from './logging';
import {registerOpenApi} from './openapi';
import {registerRoutes} from './routes';

export interface AppOptions {
  /** The folder of the browser build. */
  webRoot?: string;
  logger?: FastifyServerOptions['logger'];
}

/** Files with a hash in their name never change; the rest are checked on every use. */
const cachingOf = (file: string): string =>
  /[.-][\da-f]{32}[.@]/.test(path.basename(file))
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';

export async function buildApp(
  services: Services,
  {webRoot, logger = false}: AppOptions,
): Promise<FastifyInstance> {
  const {TRUST_PROXY, PUBLIC_URL} = services.settings;
  const app = Fastify({
    logger,
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: BODY_LIMITS.bytes,
    requestTimeout: 2 * MINUTE,
    // An https address means a TLS proxy in front, by default on this machine.
    trustProxy:
      TRUST_PROXY ?? (PUBLIC_URL?.startsWith('https:') ? 'loopback' : false),
    routerOptions: {maxParamLength: 3000},
    frameworkErrors: (error, request, reply) =>
      answerFailure(
        error,
        request,
        (reply as FastifyReply).header(HEADERS.serverTime, services.clock()),
      ),
  });
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such route. See /docs.');
  });
  acceptJson(app);
  drainOnClose(app);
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
    strictTransportSecurity: {includeSubDomains: false},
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
  await registerRoutes(app, services, handlers);
  if (webRoot) {
    await app.register(fastifyStatic, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, file) =>
        response.setHeader('cache-control', cachingOf(file)),
    });
  }
  return app;
}
