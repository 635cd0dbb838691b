import {randomUUID} from 'node:crypto';

export const DATE = '2026-07-14';
/** A time on the Berlin clock, by default on the day before the tests' noon. */
export const at = (time, date = DATE) => `${date}T${time}:00+02:00`;

export const line = (name, price = 350) => ({
  productId: name,
  name,
  qty: 1,
  price,
});

export const order = (id, time, fields = {}) => ({
  id,
  status: 'completed',
  placedAt: time,
  total: 350,
  lines: [line('Latte')],
  ...fields,
});

export const rating = (orderId, stars, createdAt, fields = {}) => ({
  id: `on-${orderId}`,
  orderId,
  rating: stars,
  createdAt,
  ...fields,
});

const FEEDS = {
  orders: 'sendOrders',
  shifts: 'sendShifts',
  feedback: 'sendFeedback',
};

/** Gives a shop two baristas, and short ways to play the pre-order service. */
export async function withTeam(shop, ids = [randomUUID(), randomUUID()]) {
  const [mia, theo] = ids;
  await shop.create('createStaff', {id: mia, displayName: 'Mia'});
  await shop.create('createStaff', {id: theo, displayName: 'Theo'});
  const offer = (kind, ...records) =>
    shop.call(FEEDS[kind], {body: {[kind]: records}});
  async function send(kind, ...records) {
    const {rejected} = await offer(kind, ...records);
    if (rejected.length > 0) throw new Error(JSON.stringify(rejected));
  }
  return {
    ...shop,
    mia,
    theo,
    offer,
    send,
    /** One order, by one barista, for each of the ratings. */
    async rate(staffId, stars, time, drink = 'Latte') {
      const orders = stars.map(() =>
        order(randomUUID(), time, {staffId, lines: [line(drink)]}),
      );
      await send('orders', ...orders);
      await send(
        'feedback',
        ...orders.map(({id}, i) => rating(id, stars[i], time)),
      );
    },
    shift: id => shop.call('getShift', {params: {id}}),
    feedback: id => shop.call('getFeedback', {params: {id}}),
    list: async (route, query?) => (await shop.call(route, {query})).items,
    report: (from = DATE, to = from) =>
      shop.call('getBaristasReport', {query: {from, to}}),
  };
}
