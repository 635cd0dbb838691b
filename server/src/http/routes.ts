import {errorSchema, field, fieldErrors, ROUTES} from '@coffee/domain';
import type {RouteName, RouteSpec} from '@coffee/domain';
import type {FastifyInstance, FastifyRequest, FastifySchema} from 'fastify';
import {z} from 'zod';
import {invalidFields} from '../errors';
import {authenticateOwner} from '../features/auth/sessions';
import {authenticateService} from '../features/keys/keys';
import type {Services} from '../services';
import type {BaseCall, Caller, Handlers} from './call';
import {clientAddress} from './clientAddress';
import {BODY_LIMITS} from './json';
import {limitRate} from './rateLimit';
import {bearerToken} from './requests';

const NOBODY: Caller = {
  ownerId: '',
  sessionId: '',
  shopId: '',
  serviceKeyId: '',
};

async function identify(
  services: Services,
  route: RouteSpec,
  request: FastifyRequest,
): Promise<Caller> {
  if (route.auth === 'none') return NOBODY;
  const token = bearerToken(request);
  if (route.auth === 'service') {
    return {...NOBODY, ...(await authenticateService(services, token))};
  }
  const {sub, sid} = await authenticateOwner(services, token);
  const {shopId = ''} = request.params as {shopId?: string};
  return {...NOBODY, ownerId: sub, sessionId: sid, shopId};
}

function schemaOf(name: string, route: RouteSpec): FastifySchema {
  const params = route.path.match(/(?<=:)\w+/g)?.map(key => [key, field.anyId]);
  const segments = route.path.split('/');
  return {
    operationId: name,
    summary: route.summary,
    tags: [
      segments[3] && segments[1] === 'shops'
        ? segments[3]
        : (segments[1] ?? ''),
    ],
    security: route.auth === 'none' ? [] : [{[route.auth ?? 'owner']: []}],
    ...(params && {params: z.object(Object.fromEntries(params))}),
    ...(route.query && {querystring: route.query}),
    ...(route.body && {body: route.body}),
    ...(route.upload && {consumes: ['multipart/form-data']}),
    ...(route.produces && {produces: [route.produces]}),
    response: {[route.status ?? 200]: route.response, '4xx': errorSchema},
  };
}

/** Serves every route of the table. The caller is checked before any body is read. */
export async function registerRoutes(
  app: FastifyInstance,
  services: Services,
  handlers: Handlers,
): Promise<void> {
  const charge = await limitRate(app, services.settings.REQUESTS_PER_MINUTE);
  const callers = new WeakMap<FastifyRequest, Caller>();
  app.setValidatorCompiler<z.ZodType>(({schema}) => data => {
    const result = schema.safeParse(data);
    return result.success
      ? {value: result.data}
      : {error: invalidFields(fieldErrors(result.error))};
  });
  app.setSerializerCompiler(() => data => JSON.stringify(data));
  for (const [name, route] of Object.entries<RouteSpec>(ROUTES)) {
    const handler = handlers[name as RouteName] as (
      call: BaseCall,
    ) => Promise<unknown>;
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(name, route),
      ...(route.auth === 'none' && {bodyLimit: BODY_LIMITS.publicBytes}),
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        let caller = NOBODY;
        try {
          caller = await identify(services, route, request);
          callers.set(request, caller);
        } finally {
          // A stranger spends only his network's allowance, never an owner's or a shop's.
          await charge(
            request,
            (caller.serviceKeyId ? `shop ${caller.shopId}` : caller.ownerId) ||
              clientAddress(request),
          );
        }
      },
      handler: (request, reply) => {
        const {params, query, body} = request;
        const caller = callers.get(request) ?? NOBODY;
        const call = {
          ...caller,
          services,
          route,
          request,
          reply,
          params,
          query,
          body,
        };
        reply.code(route.status ?? 200);
        return handler(call);
      },
    });
  }
}
