import {HOUR, MINUTE, toIso} from '@coffee/domain';
import fc from 'fast-check';
import {expect} from 'vitest';
import {naiveBooks} from './naiveBooks';

const KINDS = [
  ...[
    'deliver',
    'deliver',
    'edit',
    'delete',
    'waste',
    'undo',
    'open',
    'count',
    'mend',
    'return',
    'batch',
    'unmake',
  ],
  ...['sell', 'sell', 'sell', 'sell', 'revise', 'refund', 'repeat', 'rewrite'],
];

export const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  item: fc.nat(1),
  qty: fc.integer({min: 1, max: 40_000}).map(milli => milli / 1000),
  total: fc.nat(5000),
  hoursLate: fc.oneof(fc.constant(0), fc.nat(72)),
  wait: fc.nat(1),
  which: fc.nat(10_000),
});

const EXTRA = 0.5;

/**
 * Plays steps against a new shop with two items and a drink made of both. It notes
 * what really happened as `events`, in the terms of naiveBooks.ts.
 */
export async function play(server, steps) {
  const shop = await server.addShop({timeZone: 'UTC'});
  const items = [
    await shop.addItem({name: 'A'}),
    await shop.addItem({name: 'B'}),
  ];
  let portions = [1.25, 0.333];
  const recipe = () =>
    items.map(({id}, i) => ({itemId: id, qtyPerPortion: portions[i]}));
  let drink = await shop.addProduct({recipe: recipe()});
  const option = (name, does) =>
    shop.create('createOption', {
      group: name,
      name,
      price: 0,
      productIds: [drink.id],
      ...does,
    });
  const extra = await option('More A', {
    add: [{itemId: items[0].id, qtyPerPortion: EXTRA}],
  });
  const swap = await option('B for A', {
    replace: [{itemId: items[0].id, withItemId: items[1].id}],
  });

  const events = [];
  const orders = [];
  const messages = [];
  const note = event =>
    events.push({...event, entered: events.length}) && events.at(-1);
  const send = async (...sent) => {
    messages.push(...sent);
    const {rejected} = await shop.call('sendOrders', {body: {orders: sent}});
    if (rejected.length > 0) throw new Error(JSON.stringify(rejected));
  };
  const choices = which => ({
    cups: (which % 9) + 1,
    options: [extra, swap].filter((_, bit) => (which >> (4 + bit)) % 2),
  });
  const messageOf = ({id, at, cups, options, revision, refunds}) => ({
    id,
    status: 'completed',
    placedAt: toIso(at),
    total: 100_000,
    revision,
    refunds,
    lines: [
      {
        productId: drink.id,
        name: 'Latte',
        qty: cups,
        price: 1,
        options: options.map(one => ({optionId: one.id, name: one.name})),
      },
    ],
  });
  function pour({cups, options, portions: [a, b], sales}) {
    const ofA = a + (options.includes(extra) ? EXTRA : 0);
    const used = options.includes(swap) ? [0, b + ofA] : [ofA, b];
    sales.forEach((sale, i) => (sale.qty = (used[i] * cups).toFixed(3)));
  }

  for (const {kind, item, qty, total, hoursLate, wait, which} of steps) {
    server.clock.advance(wait * 20 * MINUTE);
    const at = server.clock.now() - hoursLate * HOUR;
    const date = toIso(at).slice(0, 10);
    const itemId = items[item].id;
    const delivery = {
      date,
      receivedAt: toIso(at),
      lines: [{itemId, qty, total}],
    };
    const one = list => list[which % list.length];
    const standing = wanted =>
      one(
        events.filter(
          event => event.kind === wanted && !event.struck && !event.credited,
        ),
      );
    const order = one(orders);
    const strike = async (old, route) => {
      if (!old) return;
      await shop.call(route, {
        params: {id: old.id},
        query: {version: old.version},
      });
      for (const event of events) if (event.id === old.id) event.struck = true;
    };
    await {
      async deliver() {
        const {id} = await shop.deliver(delivery.lines, delivery);
        note({kind: 'delivery', id, version: 1, item, at, qty, total});
      },
      async edit(old = standing('delivery')) {
        if (!old) return;
        const moved =
          which % 2 ? {...delivery, at} : {lines: delivery.lines, at: old.at};
        const {at: time, ...body} = moved;
        await shop.call('updateDelivery', {
          params: {id: old.id},
          body: {version: old.version++, ...body},
        });
        if (old.item === item && old.at === time)
          return Object.assign(old, {qty, total});
        note({...old, item, at: time, qty, total});
        old.struck = true;
      },
      delete: () => strike(standing('delivery'), 'deleteDelivery'),
      async waste() {
        const {id} = await shop.create('createMovement', {
          itemId,
          qty: -qty,
          reason: 'spilled',
          at: toIso(at),
        });
        note({kind, id, item, at, qty});
      },
      undo: () =>
        strike(standing(which % 4 ? 'waste' : 'opening'), 'undoMovement'),
      async open() {
        const own = events.filter(event => event.item === item);
        const old = own.find(event => event.kind === 'opening');
        const figures = {qty, total: (qty * total).toFixed(3), struck: false};
        if (old) {
          const {opening} = await shop.call('correctOpening', {
            params: {id: itemId},
            body: {version: items[item].version++, qty, unitCost: total},
          });
          Object.assign(old, figures, {id: opening.id});
        } else if (
          !own.some(event => event.kind === 'count' && event.at <= at)
        ) {
          const {id} = await shop.create('createMovement', {
            itemId,
            qty,
            unitCost: total,
            reason: 'opening',
            at: toIso(at),
          });
          note({kind: 'opening', id, item, at, ...figures});
        }
      },
      async count() {
        const {id, version} = await shop.count([
          {itemId, counted: qty, countedAt: toIso(at)},
        ]);
        note({kind, id, version, item, at, qty});
      },
      async mend(old = standing('count')) {
        if (!old) return;
        await shop.call('correctCount', {
          params: {id: old.id},
          body: {
            version: old.version++,
            lines: [{itemId: items[old.item].id, counted: qty}],
          },
        });
        old.qty = qty;
      },
      async return(old = standing('delivery')) {
        if (!old) return;
        const line = {
          qty: which % 4 ? Math.min(qty, old.qty) : 0,
          total: Math.min(total + 1, old.total),
        };
        if (line.total === 0) return;
        const time = Math.max(at, old.at + MINUTE);
        if (time > server.clock.now()) return;
        const {id} = await shop.create('createReturn', {
          deliveryId: old.id,
          date: toIso(time).slice(0, 10),
          at: toIso(time),
          lines: [{itemId: items[old.item].id, ...line}],
        });
        note({kind, id, version: 1, item: old.item, at: time, ...line});
        old.credited = true;
      },
      async batch() {
        const used = (which + 1) / 1000;
        const earlier = events.filter(
          event => event.item !== item && event.at <= at,
        );
        const cost = naiveBooks(earlier, 0, 0).avgCost * used;
        if (cost / qty > 1e6) return;
        const {id, value} = await shop.create('createBatch', {
          itemId,
          qty,
          at: toIso(at),
          lines: [{itemId: items[1 - item].id, qty: used}],
        });
        expect(value).toBeCloseTo(cost, 2);
        note({kind: 'ingredient', id, item: 1 - item, at, qty: used});
        note({kind, id, version: 1, item, at, qty, total: value});
      },
      unmake: () =>
        which % 2
          ? strike(standing('batch'), 'undoBatch')
          : strike(standing('return'), 'undoReturn'),
      async sell() {
        // A second off the others, since a write-off that is redone is entered anew.
        const sales = [0, 1].map(i =>
          note({kind: 'sale', item: i, at: at - 1000}),
        );
        const first = {
          id: `o${orders.length}`,
          at: at - 1000,
          revision: 1,
          refunds: [],
          portions,
          sales,
          ...choices(which),
        };
        // Some are overtaken by their own revision.
        const last =
          total % 3 ? first : {...first, revision: 2, ...choices(total)};
        orders.push(last);
        pour(last);
        await send(messageOf(last), messageOf(first));
      },
      async revise() {
        if (!order) return;
        pour(
          Object.assign(order, choices(total), {revision: order.revision + 1}),
        );
        await send(messageOf(order));
      },
      async refund() {
        if (!order) return;
        order.refunds = [
          ...order.refunds,
          {
            id: `r${messages.length}`,
            amount: total + 1,
            at: toIso(server.clock.now()),
          },
        ];
        await send(messageOf(order));
      },
      repeat: () =>
        send(
          ...messages
            .filter((_, i) => (i + which) % 2)
            .slice(0, 20)
            .reverse(),
        ),
      async rewrite() {
        if (portions[item] === qty) return;
        portions = portions.with(item, qty);
        const applyFrom = which % 3 ? date : undefined;
        drink = await shop.call('updateProduct', {
          params: {id: drink.id},
          body: {version: drink.version, recipe: recipe(), applyFrom},
        });
        for (const sold of orders)
          if (sold.at >= Date.parse(applyFrom))
            pour(Object.assign(sold, {portions}));
      },
    }[kind]();
  }
  return {shop, items, events, orders};
}
