import Decimal from 'decimal.js';

const Big = Decimal.clone({precision: 50});

/**
 * The books of one item as a clerk would keep them: strike out the mistakes, sort what
 * happened by time, and add it all up from the start. It shares no code with the product.
 */
export function naiveBooks(events, from: number, until: number) {
  const zero = new Big(0);
  const sums = {received: zero, used: zero, wasted: zero, countVariance: zero};
  const differences = new Map();
  let [balance, cost, openingValue, closingValue] = [zero, zero, zero, zero];
  const history = events
    .filter(event => !event.struck)
    .sort((a, b) => a.at - b.at || a.entered - b.entered);
  history.forEach(({kind, at, qty, total, id}) => {
    const note = (column, value) => {
      if (at >= from && at < until) sums[column] = sums[column].plus(value);
    };
    if (kind === 'opening') balance = zero;
    if (['delivery', 'opening', 'batch'].includes(kind)) {
      cost = balance.gt(0)
        ? balance.times(cost).plus(total).div(balance.plus(qty))
        : new Big(total).div(qty);
      balance = balance.plus(qty);
      if (kind === 'delivery') note('received', total);
    } else if (kind === 'return') {
      const worth = balance.times(cost).minus(total);
      balance = balance.minus(qty);
      if (balance.gt(0) && worth.toDecimalPlaces(6).gte(0))
        cost = Big.max(worth, 0).div(balance);
      note('received', -total);
    } else if (kind === 'ingredient') {
      balance = balance.minus(qty);
    } else if (kind === 'count') {
      const difference = new Big(qty).minus(balance);
      differences.set(id, difference.toNumber() || 0);
      note('countVariance', difference.times(cost));
      balance = new Big(qty);
    } else {
      note(kind === 'sale' ? 'used' : 'wasted', cost.times(qty));
      balance = balance.minus(qty);
    }
    if (at < from) openingValue = balance.times(cost);
    if (at < until) closingValue = balance.times(cost);
  });
  const values = Object.entries({...sums, openingValue, closingValue}).map(
    ([name, value]) => [name, value.toNumber()],
  );
  return {
    balance: balance.toNumber() || 0,
    avgCost: cost.toNumber(),
    values,
    differences,
  };
}
