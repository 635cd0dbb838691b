import {randomUUID} from 'node:crypto';
import {ROUTES} from '@coffee/domain';
import {unzipSync} from 'fflate';
import {z} from 'zod';
import {jpegForm} from './fullShop';

export const EVERY_ROUTE = Object.entries(ROUTES).map(([name, route]) => ({
  name,
  ...route,
}));

export const describeInput = schema =>
  schema && z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'});

/** A believable value for a field, naming the records of `shop`. */
export function plausible(schema, name, shop) {
  const known = {
    ...shop.ids,
    ids: shop.ids.categoryId,
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    email: 'nobody@example.com',
    reason: schema.enum?.[0] ?? 'opening',
    password: 'a long password',
  };
  if (schema.anyOf) return plausible(schema.anyOf[0], name, shop);
  if (schema.type === 'array') return [plausible(schema.items, name, shop)];
  if (schema.type === 'object') {
    const wanted = key =>
      schema.required?.includes(key) ||
      key in shop.ids ||
      ['lines', 'recipe', 'total', 'unitCost'].includes(key);
    return Object.fromEntries(
      Object.entries(schema.properties ?? {})
        .filter(([key]) => wanted(key))
        .map(([key, field]) => [key, plausible(field, key, shop)]),
    );
  }
  if (name === 'to' && !schema.format) return shop.ids.productId;
  if (name in known) return known[name];
  if (schema.enum || schema.const) return schema.const ?? schema.enum[0];
  if (schema.format === 'date') return shop.today();
  if (schema.format === 'date-time') return shop.createdAt;
  if (name === 'id') return randomUUID();
  return {string: 'text', boolean: true}[schema.type] ?? 1;
}

/** The path's parameters, naming the `nth` record of the route's collection in `shop`. */
export function paramsFor({path}, shop, nth = 0) {
  const records = shop.records[path.split('/:id')[0]];
  const id =
    records?.[nth % records.length].id ?? shop.ids.photoUrl.split('/').pop();
  return {shopId: shop.id, id, name: 'transactions'};
}

/** A well-formed request for any route, about the records of `shop`. */
export async function requestFor(route, shop) {
  const fill = schema => schema && plausible(describeInput(schema), '', shop);
  const body = route.upload ? await jpegForm() : fill(route.body);
  if (route.name === 'createBatch') body.itemId = shop.made.id;
  return {
    params: paramsFor(route, shop),
    query: fill(route.query),
    body,
  };
}

/** All that the owner can read of a shop, by route. */
export async function readEverything(shop) {
  const answers = {};
  for (const route of EVERY_ROUTE) {
    if (
      route.method !== 'GET' ||
      route.auth === 'service' ||
      route.name === 'health'
    )
      continue;
    const answer = await shop.call(route.name, await requestFor(route, shop));
    // A zip file also holds the time at which it was made.
    answers[route.name] =
      route.produces === 'application/zip' ? unzipSync(answer) : answer;
  }
  return answers;
}
