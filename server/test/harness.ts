import {randomUUID} from 'node:crypto';
import {fillPath, localDate, ROUTES, toIso} from '@coffee/domain';
import {addOwner} from '../src/features/auth/owners';
import {startServer} from '../src/server';
import {readSettings} from '../src/settings';
import {emptyStorage} from './storage';

export const PASSWORD = 'correct horse battery';

/** A clock that a test moves. It runs from the real time, or stands still at a given one. */
export function testClock(start?: string) {
  let fixed = start ? Date.parse(start) : null;
  let offset = 0;
  return {
    now: () => (fixed ?? Date.now()) + offset,
    advance: (ms: number) => void (offset += ms),
    set(time: string) {
      fixed = Date.parse(time);
      offset = 0;
    },
  };
}

/** One call of a route, by name. Every success is checked against the route's schema. */
export async function send(
  url,
  token,
  name,
  {params = {}, query = {}, body, headers = {}} = {},
) {
  const route = ROUTES[name];
  const search = new URLSearchParams(
    Object.entries(query).filter(([, value]) => value !== undefined),
  );
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(
    `${url}${fillPath(route.path, params)}?${search}`,
    {
      method: route.method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    },
  );
  const binary = response.ok && route.produces;
  const data = binary
    ? Buffer.from(await response.arrayBuffer())
    : await response.json();
  if (response.ok) route.response.parse(data);
  return {status: response.status, headers: response.headers, body: data};
}

const succeeded = (name, reply) => {
  if (reply.status >= 300)
    throw new Error(`${name}: ${reply.status} ${JSON.stringify(reply.body)}`);
  return reply.body;
};

/** Short ways to fill one shop. `call` throws on a refusal, and `attempt` returns it. */
async function shopClient(server, owner, record) {
  const attempt = (name, options = {}) => {
    const withShop = {
      ...options,
      params: {shopId: record.id, ...options.params},
    };
    return ROUTES[name].auth === 'service'
      ? send(server.url, key, name, withShop)
      : owner.attempt(name, withShop);
  };
  const call = async (name, options?) =>
    succeeded(name, await attempt(name, options));
  const create = (name, body) =>
    call(name, {body: {id: randomUUID(), ...body}});
  const {key} = await create('createServiceKey', {});
  const today = () => localDate(server.clock.now(), record.timeZone);
  let category;
  return {
    ...record,
    key,
    owner,
    attempt,
    call,
    create,
    today,
    addItem: (fields = {}) =>
      create('createStockItem', {
        name: 'Milk',
        unit: 'ml',
        minLevel: 0,
        ...fields,
      }),
    item: ({id}) => call('getStockItem', {params: {id}}),
    deliver: (lines, fields = {}) =>
      create('createDelivery', {
        supplier: 'Dairy',
        date: today(),
        lines,
        ...fields,
      }),
    async addProduct(fields = {}) {
      category ??= await create('createCategory', {name: 'Coffee'});
      return create('createProduct', {
        categoryId: category.id,
        name: 'Latte',
        price: 350,
        ...fields,
      });
    },
    /** Sends one completed order for some portions of a product. */
    async sell(product, qty = 1, fields = {}) {
      const {id: productId, name, price} = product;
      const order = {
        id: randomUUID(),
        status: 'completed',
        placedAt: toIso(server.clock.now()),
        total: price * qty,
        lines: [{productId, name, qty, price}],
        ...fields,
      };
      const {rejected} = await call('sendOrders', {body: {orders: [order]}});
      if (rejected.length > 0) throw new Error(JSON.stringify(rejected));
      return order;
    },
    async count(lines) {
      const {id, version} = await create('startCount', {});
      return call('finishCount', {params: {id}, body: {version, lines}});
    },
  };
}

/** A signed-in owner, who signs in again when the test's clock outruns the token. */
async function ownerClient(server, email) {
  const {id} = await server.register({email, password: PASSWORD});
  const owner = {
    id,
    email,
    password: PASSWORD,
    tokens: null,
    async signIn() {
      owner.tokens = succeeded(
        'login',
        await server.attempt('login', {body: {email, password: PASSWORD}}),
      );
    },
    async attempt(name, options?) {
      const reply = await send(
        server.url,
        owner.tokens.accessToken,
        name,
        options,
      );
      if (reply.status !== 401) return reply;
      await owner.signIn();
      return send(server.url, owner.tokens.accessToken, name, options);
    },
    call: async (name, options?) =>
      succeeded(name, await owner.attempt(name, options)),
    async addShop(fields = {}) {
      const body = {
        id: randomUUID(),
        name: 'Test Shop',
        currency: 'EUR',
        timeZone: 'Europe/Berlin',
        ...fields,
      };
      return shopClient(server, owner, await owner.call('createShop', {body}));
    },
  };
  await owner.signIn();
  return owner;
}

/** Adds the client's methods to a server, which has a `url`, a `clock` and a way to `register` an owner. */
export const clientOf = server =>
  Object.assign(server, {
    attempt: (name, request?) => send(server.url, null, name, request),
    addOwner: (email = `${randomUUID()}@example.com`) =>
      ownerClient(server, email),
    addShop: async (fields?) => (await server.addOwner()).addShop(fields),
  });

/** The real server on a free loopback port, with its own empty database. */
export async function startTestServer({now, env = {}, ...options} = {}) {
  const storage = await emptyStorage();
  const clock = testClock(now);
  const settings = readSettings({
    PORT: '0',
    ...storage.env,
    REQUESTS_PER_MINUTE: '10000000',
    ...env,
  });
  const start = PORT =>
    startServer({...settings, PORT}, {clock: clock.now, ...options});
  let running = await start(settings.PORT);
  const server = {
    url: running.url,
    dataDir: settings.DATA_DIR,
    /** The settings with which another process finds the same data. */
    storageEnv: storage.env,
    clock,
    get services() {
      return running.services;
    },
    register: credentials => addOwner(running.services, credentials),
    /** Stops and starts again on the same port and data. */
    async restart() {
      await running.stop();
      running = await start(Number(new URL(server.url).port));
    },
    async stop() {
      await running.stop();
      await storage.remove();
    },
  };
  return clientOf(server);
}
