import {randomUUID} from 'node:crypto';
import {keepersByItem} from '@coffee/domain';
import {AxiosError} from 'axios';
import {openSqlite} from '../../src/services/storage/sqlite';
import {createEngine} from '../../src/services/sync/engine';
import {shownEdits, viewOf} from '../../src/services/sync/view';
import {networkError, realHttp} from './standIns/network';

const answer = (config, status, data, headers = {}) => ({
  config,
  status,
  data,
  headers,
});

/** What can go wrong with one request. `send` passes it on to the real server. */
export const FAULTS = {
  dropped: () => Promise.reject(networkError()),
  replyLost: send => send().then(FAULTS.dropped),
  timedOut: send =>
    send().then(() => {
      throw new AxiosError('timeout of 15000ms exceeded', 'ECONNABORTED');
    }),
  serverError: async (_send, config) =>
    answer(config, 500, {code: 'internal', message: 'Something went wrong.'}),
  badGateway: (send, config) => send().then(() => answer(config, 502, 'Bad')),
  proxyError: (send, config) => send().then(() => answer(config, 500, 'Oops')),
  guestWiFi: async (_send, config) => answer(config, 200, '<h1>Sign in</h1>'),
};

/** One phone's sync engine on its own database, with no screens, and a network that a test controls. */
export async function startDevice(server, shop, options = {}) {
  const {deviceTime = server.clock.now, file = `${randomUUID()}.db`} = options;
  let keychain = null;
  let life;
  const ITEMS = {route: 'listStockItems', args: {shopId: shop.id}, all: true};
  const readOf = (route, args) =>
    route === ITEMS.route ? ITEMS : {route, args: {...args, shopId: shop.id}};
  const AREAS = readOf('listStorageAreas', {});

  async function snapshotOf(read) {
    const {reads} = device.workspace;
    return (await reads.stored(read)) ?? reads.standIn(read);
  }
  const shown = (read, snapshot, around) =>
    viewOf(
      read,
      snapshot,
      shownEdits(device.workspace.outbox.state.getState()),
      around,
    ).data;
  let itemsSnapshot;
  let areasSnapshot;
  const bare = {shop, items: () => new Map(), keepers: () => new Map()};
  const items = () =>
    new Map(shown(ITEMS, itemsSnapshot, bare).items.map(i => [i.id, i]));
  const keepers = () =>
    keepersByItem(areasSnapshot ? shown(AREAS, areasSnapshot, bare).items : []);
  const around = {shop, items, keepers};

  const device = {
    engine: null,
    storage: null,
    online: true,
    /** Chooses a fault for a request, or none. */
    faultOf: _config => undefined,
    /** Every request that reached the server, with its answer. */
    traffic: [],
    get workspace() {
      return device.engine.state.getState().workspace;
    },
    /** The edits that the server does not have. */
    get waiting() {
      return device.workspace.outbox.edits().filter(edit => !edit.done);
    },
    failOnce(fault, matches = config => config.method !== 'get') {
      device.faultOf = config => {
        if (!matches(config)) return undefined;
        device.faultOf = () => undefined;
        return fault;
      };
    },
    /** A form's `save`, which knows its own Retry. */
    form: () => device.workspace.createSave(() => around),
    save: (route, input, record?) => device.form()(route, input, record),
    /** What a screen shows, from the cache and the outbox alone. */
    async show(route, args = {}) {
      const read = readOf(route, args);
      const snapshot = await snapshotOf(read);
      return snapshot && shown(read, snapshot, around);
    },
    /** What a screen shows after asking the server. */
    async load(route, args = {}) {
      const snapshot = await device.workspace.reads.fetch(readOf(route, args));
      if (route === ITEMS.route) itemsSnapshot = snapshot;
      if (route === AREAS.route) areasSnapshot = snapshot;
      return device.show(route, args);
    },
    item: ({id}) => items().get(id),
    goOffline() {
      device.online = false;
      device.engine.connection.lost();
    },
    async sync() {
      device.online = true;
      await device.engine.connection.probe();
      await device.workspace?.flush();
    },
    async signIn({email, password} = shop.owner) {
      const {data} = await device.engine.session.send('login', {
        email,
        password,
      });
      if (options.offline) device.goOffline();
      await device.engine.signIn(data);
    },
    /** Nothing that was under way gets any further, as when the system kills an app. */
    async kill() {
      life.over = true;
      await device.engine.stop();
    },
    async restart() {
      await device.kill();
      await boot();
      itemsSnapshot = await snapshotOf(ITEMS);
      areasSnapshot = await snapshotOf(AREAS);
    },
  };

  async function boot() {
    const own = (life = {over: false});
    device.storage ??= await openSqlite(file);
    device.engine = createEngine({
      vault: {
        read: async () => keychain,
        write: async value => void (own.over || (keychain = value)),
      },
      newId: randomUUID,
      defaultServerUrl: server.url,
      onChanged() {},
      deviceTime,
      waits: options.waits ?? {first: 3_600_000, longest: 3_600_000},
      async adapter(config) {
        const send = async () => {
          const response = await realHttp(config);
          device.traffic.push({config, response});
          return response;
        };
        if (own.over || !device.online) throw networkError();
        const response = await (device.faultOf(config) ?? send)(send, config);
        if (own.over) throw networkError();
        return response;
      },
    });
    await device.engine.start(device.storage);
  }

  await boot();
  await device.signIn();
  if (options.offline) itemsSnapshot = await snapshotOf(ITEMS);
  else await device.load(ITEMS.route);
  return device;
}

/** Gives each test a new shop, and devices that are stopped when it ends. */
export function devicesForTests(server) {
  let started = [];
  afterEach(async () => {
    await Promise.all(started.map(device => device.kill()));
    started = [];
  });
  return async (shop, options?) => {
    started.push(await startDevice(server(), shop, options));
    return started.at(-1);
  };
}
