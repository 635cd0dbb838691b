import fc from 'fast-check';
import {expect, test} from 'vitest';
import {verifyBooks} from '../../src/verify';
import {serveForTests} from '../serve';
import {fullShop} from './fullShop';
import {
  describeInput,
  EVERY_ROUTE,
  paramsFor,
  plausible,
  readEverything,
} from './requests';

const RUNS = Number(process.env.INPUT_RUNS ?? 40);
const SEED = Number(process.env.INPUT_SEED ?? 1);
const server = serveForTests();

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  '\ud800',
  '%',
  '_\\',
  '\'";--',
  '__proto__',
  'constructor',
  '=1+1',
  '☕😀',
  'İß',
  'x'.repeat(60),
  'x'.repeat(220),
];
const ODD_NUMBERS = [
  0,
  -1,
  0.001,
  -0.001,
  0.0005,
  1e-12,
  2 ** 31,
  1e9,
  1e12,
  2 ** 53,
  1e300,
];
const ODD_DAYS = [
  '2000-01-01',
  '2099-12-31',
  '2026-02-30',
  '0000-00-00',
  '2026-03-29',
  '2026-07-14',
  '2026-07-16',
];
const cursorOf = parts =>
  Buffer.from(JSON.stringify(parts)).toString('base64url');

function edgesOf(schema, name) {
  if (name === 'reason') return fc.constantFrom('spilled', 'cost_correction');
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.format === 'date') return fc.constantFrom(...ODD_DAYS);
  if (schema.format === 'date-time') {
    return fc.constantFrom(
      ...ODD_DAYS.flatMap(day => [
        `${day}T00:00:00+14:00`,
        `${day}T23:59:59.9999-12:00`,
      ]),
    );
  }
  if (name === 'cursor') {
    return fc
      .array(fc.constantFrom(...ODD_TEXT, ...ODD_NUMBERS), {maxLength: 3})
      .map(cursorOf);
  }
  if (schema.type === 'string')
    return fc.oneof(fc.constantFrom(...ODD_TEXT), fc.string({unit: 'binary'}));
  return fc.oneof(
    fc.constantFrom(...ODD_NUMBERS, schema.minimum ?? 0, schema.maximum ?? 1),
    fc.integer({min: -5, max: 5000}),
  );
}

/** Mostly believable, so that it gets past validation; sometimes at an edge; now and then anything. */
function valuesOf(schema, name, shop) {
  if (schema.anyOf)
    return fc.oneof(
      ...schema.anyOf.map(option => valuesOf(option, name, shop)),
    );
  const weigh = (weight, arbitrary) => ({weight, arbitrary});
  const anything = weigh(1, fc.jsonValue({maxDepth: 2}));
  if (schema.type === 'null') return fc.constant(null);
  if (schema.type === 'array') {
    return fc.oneof(
      anything,
      weigh(30, fc.array(valuesOf(schema.items, name, shop), {maxLength: 2})),
    );
  }
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {}).map(
      ([key, field]) => [key, valuesOf(field, key, shop)],
    );
    const record = fc.record(Object.fromEntries(fields), {
      requiredKeys: schema.required ?? [],
    });
    return name ? fc.oneof(anything, weigh(30, record)) : record;
  }
  const usual =
    name === 'id'
      ? fc.uuid()
      : fc.constant(name === 'cursor' ? '' : plausible(schema, name, shop));
  return fc.oneof(anything, weigh(8, edgesOf(schema, name)), weigh(24, usual));
}

const asQuery = fields =>
  Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );

function formOf([start, bytes, filename]) {
  const form = new FormData();
  form.set('file', new Blob([Buffer.from(start, 'latin1'), bytes]), filename);
  return form;
}

function requestsFor(route, shop) {
  const values = schema => valuesOf(describeInput(schema), '', shop);
  const files = fc.tuple(
    fc.constantFrom('', '\xff\xd8\xff', 'PK\x03\x04', 'name,unit\n'),
    fc.uint8Array(),
    fc.constantFrom('a.jpg', 'a.csv', 'a.xlsx'),
  );
  return fc.record({
    params: fc.oneof(
      {weight: 9, arbitrary: fc.nat(5).map(nth => paramsFor(route, shop, nth))},
      {
        weight: 1,
        arbitrary: fc
          .tuple(
            fc.constantFrom('id', 'shopId', 'name'),
            fc.constantFrom('\0', '%', 'constructor', 'x'.repeat(5000)),
          )
          .map(([key, odd]) => ({...paramsFor(route, shop), [key]: odd})),
      },
    ),
    ...(route.query && {query: values(route.query).map(asQuery)}),
    ...(route.body && {body: values(route.body)}),
    ...(route.upload && {body: files.map(formOf)}),
  });
}

/** The request with the record's present version, so that edits after the first get through too. */
async function upToDate(request, route, shop) {
  const read = EVERY_ROUTE.find(
    ({method, path}) => method === 'GET' && path === route.path,
  );
  if (!read || request.body?.version !== 1) return request;
  const {body} = await shop.attempt(read.name, {params: request.params});
  return {...request, body: {...request.body, version: body.version}};
}

test(
  'input generated from the schemas never gets a 5xx, and leaves the books right',
  {timeout: 900_000},
  async () => {
    const main = await fullShop(server);
    const failures = [];
    const statuses = [];
    // Deletions go last, so that the others have records to work on.
    const routes = EVERY_ROUTE.toSorted(
      (a, b) => (a.method === 'DELETE') - (b.method === 'DELETE'),
    );
    for (const route of routes) {
      const shop =
        route.name === 'deleteAccount' ? await fullShop(server, 'Spare') : main;
      const numRuns = route.body || route.query ? RUNS : RUNS / 4;
      for (const sample of fc.sample(requestsFor(route, shop), {
        seed: SEED,
        numRuns,
      })) {
        const request = await upToDate(sample, route, shop);
        const {status} = await shop
          .attempt(route.name, request)
          .catch(error => ({status: error.message}));
        statuses.push(status);
        if (!(status < 500))
          failures.push(`${route.name} ${status} ${JSON.stringify(request)}`);
      }
      // Whatever was taken in can be read back.
      if (route.name === 'sendFeedback') await readEverything(shop);
    }
    expect(failures.slice(0, 5)).toEqual([]);
    expect(statuses.filter(status => status < 300).length).toBeGreaterThan(
      statuses.length / 4,
    );
    expect((await verifyBooks(server.services.database)).problems).toEqual([]);
  },
);
