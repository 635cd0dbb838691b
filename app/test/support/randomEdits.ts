import {randomUUID} from 'node:crypto';

import {laterPatchesOf} from '../../src/services/sync/merging';

export function seededRandom(seed: number) {
  let state = seed % 2147483647 || 1;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return {
    chance: odds => next() < odds,
    upTo: most => 1 + Math.floor(next() * most),
    pick: list => list[Math.floor(next() * list.length)],
  };
}

let serial = 1_000_000;

/** An owner who makes random edits on one device. Each carries a mark by which it can be found. */
export function createEditor(setting, reads) {
  const {device, random, ownItem, ownDate, shared, latte, today} = setting;
  const own = {balance: 0, spent: 0};
  const show = route => device.show(...reads.find(([name]) => name === route));
  const recent = async (route, matches = _ => true) =>
    random.pick((await show(route)).items.filter(matches).slice(0, 6));
  const isOwnExpense = ({date}) => date === ownDate;
  const isSharedExpense = ({date}) => date > '2026-07-02';
  const lines = (item, qty) => [{itemId: item.id, qty, total: qty}];

  /** Each gives a route, its input, the record if it needs one, and its effect on the device's own figures. */
  const kinds = [
    (note, n) => [
      'createExpense',
      {amount: n, date: ownDate, note},
      undefined,
      {spent: n},
    ],
    (note, n) => ['createExpense', {amount: n, date: today(), note}],
    async (note, n) => {
      const old = await recent('listTransactions', isOwnExpense);
      return (
        old && [
          'updateExpense',
          {amount: n, note},
          old,
          {spent: n - old.amount},
        ]
      );
    },
    async (note, n) => {
      const old = await recent('listTransactions', isSharedExpense);
      return old && ['updateExpense', {amount: n, note}, old];
    },
    async () => {
      const old = await recent('listTransactions', isOwnExpense);
      return old && ['deleteExpense', {}, old, {spent: -old.amount}];
    },
    (supplier, n) => [
      'createDelivery',
      {supplier, date: today(), lines: lines(ownItem, n)},
      undefined,
      {balance: n},
    ],
    (supplier, n) => [
      'createDelivery',
      {supplier, date: today(), lines: lines(random.pick(shared), n)},
    ],
    async (supplier, n) => {
      const old = await recent('listDeliveries', d =>
        shared.some(({id}) => id === d.lines[0].itemId),
      );
      return (
        old && ['updateDelivery', {supplier, lines: lines(shared[0], n)}, old]
      );
    },
    (note, n) => [
      'createMovement',
      {itemId: ownItem.id, qty: -n, reason: 'spilled', note},
      undefined,
      {balance: -n},
    ],
    async note => {
      const old = await recent(
        'listDeliveries',
        d => d.lines[0].itemId === ownItem.id && d.returns.length === 0,
      );
      const input = old && {
        deliveryId: old.id,
        date: today(),
        lines: lines(ownItem, 1),
        note,
      };
      return old && ['createReturn', input, undefined, {balance: -1}];
    },
    (_, n) => [
      'createBatch',
      {
        id: randomUUID(),
        itemId: ownItem.id,
        qty: n,
        lines: [{itemId: random.pick(shared).id, qty: 1}],
      },
      undefined,
      {balance: n},
    ],
    name => [
      'updateStockItem',
      {name},
      device.item(random.pick([...shared, ownItem])),
    ],
    name => ['createProduct', {name, price: 300, categoryId: latte.categoryId}],
    async description => [
      'updateProduct',
      {description},
      await recent('listProducts'),
    ],
    async () => {
      const draft = await recent('listCounts');
      const typed = {
        lines: [{itemId: random.pick(shared).id, counted: serial}],
      };
      if (!draft) return ['startCount', typed];
      return [random.chance(0.2) ? 'finishCount' : 'updateCount', typed, draft];
    },
  ];

  function markOf(route, input, record, tag) {
    if (route === 'deleteExpense')
      return `delete /shops/${record.shopId}/transactions/${record.id}`;
    if (route === 'createBatch') return `"${input.id}"`;
    return route.endsWith('Count')
      ? `"counted":${input.lines[0].counted},`
      : `"${tag}"`;
  }

  return {
    device,
    /** Saves one edit, pressing Retry on errors. Gives nothing where the form showed a refusal. */
    async edit() {
      const tag = `edit ${++serial}`;
      const kind = await random.pick(kinds)(tag, random.upTo(5000));
      if (!kind) return undefined;
      const [route, input, record, effect] = kind;
      const save = device.form();
      for (;;) {
        const error = await save(route, input, record).then(
          () => null,
          e => e,
        );
        if (!error) break;
        if (error.name !== 'ApiError') throw error;
        if (error.isRefusal) return undefined;
      }
      own.balance += effect?.balance ?? 0;
      own.spent += effect?.spent ?? 0;
      const mark = markOf(route, input, record, tag);
      return {
        route,
        tag,
        mark,
        device,
        countOf: route.endsWith('Count') && input.lines[0].itemId,
      };
    },
    /** Answers the oldest question, as the screen of waiting edits would let the owner. */
    async resolveOne(made) {
      const edit = device.waiting.find(({problem}) => problem);
      if (!edit) return;
      const {resolve} = device.workspace;
      const {code} = edit.problem;
      if (code === 'version_conflict' && random.chance(0.7))
        await resolve.keepMine(edit.key);
      else if (code === 'internal') await resolve.sendAgain(edit.key);
      else if (code !== 'version_conflict' && edit.route.endsWith('Count'))
        await resolve.moveCounts(edit.key);
      else {
        const givenUp =
          code === 'version_conflict'
            ? laterPatchesOf(edit, device.waiting)
            : [];
        const text = JSON.stringify([edit, ...givenUp].map(one => one.args));
        made
          .filter(({mark}) => text.includes(mark))
          .forEach(one => (one.mayBeVoid = true));
        await resolve[code === 'version_conflict' ? 'keepTheirs' : 'discard'](
          edit.key,
        );
      }
    },
    async expectOwnFigures() {
      const {days} = await show('getFinanceReport');
      expect({
        balance: device.item(ownItem).balance,
        spent: days.find(isOwnExpense).expenses,
      }).toEqual(own);
    },
  };
}
