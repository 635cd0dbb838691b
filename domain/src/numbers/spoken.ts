import {Exact, fromMilli, toMilli} from './fixed';
import {formatNumber} from './format';
import {asMeasured, bulkMeasure, MEASURES, smallMeasure} from './measures';
import type {Measure, Measured, MeasureSystem, Unit} from './measures';
import {formatMoney} from './money';
import {amountIn, measureFor, sameQuantity, withoutDust} from './typedQuantity';

const PACK_WORD =
  /^(\D*?\b(?:bag|bar|barrel|batch|block|bottle|box|brick|bucket|bunch|bundle|can|canister|carton|case|container|crate|drum|flat|jar|jug|keg|pack|package|packet|pail|pallet|pot|pouch|punnet|roll|sachet|sack|sleeve|stick|tin|tray|tub|tube))(?=$| of | \()/i;

/** "5 cases". A name whose plural is not known gives "5 × Kiste". */
export function formatPacks(
  count: number,
  name: string,
  locale?: string,
): string {
  const number = formatNumber(count, {maximumFractionDigits: 3}, locale);
  if (Object.values(MEASURES).some(measure => measure.name === name)) {
    const piece = Math.abs(count) === 1 ? 'pc' : 'pcs';
    return `${number} ${name.startsWith('pc') ? piece : name}`;
  }
  const word = PACK_WORD.exec(name)?.[1];
  if (!word) return `${number} × ${name}`;
  const ending =
    Math.abs(count) === 1 ? '' : /(x|ch)$/i.test(word) ? 'es' : 's';
  return `${number} ${word}${ending}${name.slice(word.length)}`;
}

/** "12.25 kg", "8 fl oz": never rounded, for a figure that somebody typed. */
export function formatExactQuantity(
  qty: number,
  of: Unit | Measured,
  locale?: string,
  system?: MeasureSystem,
): string {
  const size = withoutDust(Math.abs(qty), asMeasured(of), system);
  const measure = measureFor(size, of, system);
  const amount = Math.sign(qty) * amountIn(size, measure);
  return formatPacks(amount, measure.name, locale);
}

/** "89,550 ml", as the books keep it. A US shop reads "23.657 gal (89,550 ml)". */
export function formatStoredQuantity(
  qty: number,
  unit: Unit,
  locale?: string,
  system?: MeasureSystem,
): string {
  const stored = formatPacks(qty, unit, locale);
  if (system !== 'us' || unit === 'pcs') return stored;
  const [{name, qty: size}] = measuresToSay(qty, unit, system);
  return `${formatPacks(qty / size, name, locale)} (${stored})`;
}

const roundIn = (qty: number, measure: Measure, decimals: number): number =>
  (Math.sign(qty) *
    Math.round(
      (toMilli(Math.abs(qty)) * 10 ** decimals) / (measure.qty * 1000),
    )) /
  10 ** decimals;

/** The measure that a quantity of this size is said in, and then any finer one. */
export function measuresToSay(
  qty: number,
  unit: Unit,
  system?: MeasureSystem,
): [Measure, ...Measure[]] {
  const small = smallMeasure(unit, system);
  const bulk = bulkMeasure(unit, system);
  const fillsBulk =
    roundIn(Math.abs(qty), small, 0) >= roundIn(bulk.qty, small, 0) &&
    roundIn(Math.abs(qty), bulk, 2) >= 1;
  return fillsBulk ? [bulk, small] : [small];
}

/** Three digits, and as many more as it takes to read differently from each of `others`. */
function rounded(
  qty: number,
  unit: Unit,
  others: number[],
  locale?: string,
  system?: MeasureSystem,
): string {
  const same = others.find(other => sameQuantity(qty, other, unit, system));
  if (same !== undefined)
    return formatExactQuantity(same, unit, locale, system);
  for (const measure of measuresToSay(qty, unit, system)) {
    const amount = Math.abs(qty) / measure.qty;
    const fewest = amount >= 100 ? 0 : amount >= 10 ? 1 : 2;
    for (let decimals = fewest; decimals <= 3; decimals++) {
      const said = roundIn(qty, measure, decimals);
      if (others.every(other => roundIn(other, measure, decimals) !== said)) {
        return formatPacks(said, measure.name, locale);
      }
    }
  }
  return formatExactQuantity(qty, unit, locale, system);
}

/**
 * A quantity as people say it: "89.6 L", or for an item with packs "5 cases + 4 L".
 * It is never rounded to 0, nor to the figure that it must read `apartFrom`.
 */
export function formatQuantity(
  qty: number,
  of: Unit | Measured,
  locale?: string,
  system?: MeasureSystem,
  apartFrom = 0,
): string {
  const {unit, packs} = asMeasured(of);
  function wholeIn({qty: size}: Measure): number {
    const nearest = Math.round(qty / size);
    return sameQuantity(qty, nearest * size, unit, system)
      ? nearest
      : Math.floor(qty / size);
  }
  const [pack] = packs
    .filter(one => wholeIn(one) > 0)
    .sort((a, b) => b.qty - a.qty);
  if (!pack) {
    const sizes = packs.map(one => one.qty);
    return rounded(qty, unit, [0, apartFrom, ...sizes], locale, system);
  }
  const count = wholeIn(pack);
  const loose = (all: number): number =>
    fromMilli(toMilli(all) - count * toMilli(pack.qty));
  const whole = formatPacks(count, pack.name, locale);
  if (sameQuantity(loose(qty), 0, unit, system)) return whole;
  const others = [0, loose(apartFrom), pack.qty];
  return `${whole} + ${rounded(loose(qty), unit, others, locale, system)}`;
}

/** "€1.19 / L" from a cost in minor units per g, ml or piece. */
export function formatUnitCost(
  unitCost: number,
  per: Unit | Measure,
  currency: string,
  locale?: string,
  system?: MeasureSystem,
): string {
  const {name, qty} = typeof per === 'string' ? bulkMeasure(per, system) : per;
  const price = new Exact(unitCost).times(qty).toNumber();
  const extraDigits = Math.abs(price) < 100 ? 2 : 0;
  return `${formatMoney(price, currency, locale, extraDigits)} / ${name}`;
}
