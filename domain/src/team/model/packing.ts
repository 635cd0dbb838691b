import {dayNumber, NO_TIME, Sample, WEEKEND} from './sample';
import type {Month, Rating} from './sample';

/** All that the model needs to know of a rating. */
export interface Rated {
  date: string;
  /** The minute of the day of its order, or null while the order is unknown. */
  minute: number | null;
  weekend: boolean;
  stars: number;
  staffId: string | null;
  productIds: readonly string[];
}

/** A month's ratings in about seven bytes each, so that years of them are read at once. */
export interface PackedMonth {
  /** Its first day. */
  month: string;
  /** JSON: the staff ids, and the product ids. */
  ids: string;
  /** For each rating its day, time, stars, barista, number of products and products, in LEB128. */
  bytes: Uint8Array;
}

export const monthOf = (date: string): string => `${date.slice(0, 7)}-01`;

function pack(month: string, ratings: readonly Rating[]): Uint8Array {
  const start = dayNumber(month);
  const bytes: number[] = [];
  function write(value: number): void {
    for (; value >= 128; value >>>= 7) bytes.push(128 | (value & 127));
    bytes.push(value);
  }
  for (const {day, time, stars, barista, products} of ratings) {
    [day - start, time, stars, barista, products.length].forEach(write);
    products.forEach(write);
  }
  return Uint8Array.from(bytes);
}

/** Several lists of ids as one, sorted so that arrival order leaves no trace, and each list's places in it. */
function merged(lists: string[][]): {ids: string[]; places: number[][]} {
  const known = new Set<string>();
  for (const list of lists) for (const id of list) known.add(id);
  const ids = [...known].sort();
  const placeOf = new Map(ids.map((id, place) => [id, place]));
  const places = lists.map(list => list.map(id => placeOf.get(id) ?? 0));
  return {ids, places};
}

/** The products of an order, and the baskets that hold one product more. */
interface Basket {
  place: number;
  products: number[];
  larger?: Basket[];
}

/** Ratings under an id that is no barista's count as nobody's. */
export function unpack(
  months: readonly PackedMonth[],
  isBarista: (id: string) => boolean = () => true,
): Sample {
  const lists = months.map(({ids}) => JSON.parse(ids) as [string[], string[]]);
  const staff = merged([
    ...lists.map(([ids]) => ids.map(id => (isBarista(id) ? id : ''))),
    [''],
  ]);
  const menu = merged(lists.map(([, ids]) => ids));
  const empty: Basket = {place: 0, products: [], larger: []};
  const baskets = [empty.products];
  function enlarge(basket: Basket, product: number): Basket {
    const products = basket.products.concat(product);
    return {place: baskets.push(products) - 1, products, larger: undefined};
  }
  const unpacked = months.map(({month, bytes}, index): Month => {
    const start = dayNumber(month);
    const staffPlaces = staff.places[index] ?? [];
    const menuPlaces = menu.places[index] ?? [];
    let at = 0;
    function read(): number {
      const byte = bytes[at++] ?? 0;
      return byte < 128 ? byte : (byte & 127) | (read() << 7);
    }
    const cells = new Int32Array(bytes.length);
    let filled = 0;
    while (at < bytes.length) {
      cells[filled++] = start + read();
      cells[filled++] = read();
      cells[filled++] = read();
      cells[filled++] = staffPlaces[read()] ?? 0;
      let basket = empty;
      for (let left = read(); left > 0; left--) {
        const product = menuPlaces[read()] ?? 0;
        basket = (basket.larger ??= [])[product] ??= enlarge(basket, product);
      }
      cells[filled++] = basket.place;
    }
    return {start, cells: cells.subarray(0, filled)};
  });
  return new Sample(staff.ids, menu.ids, baskets, unpacked);
}

function placeIn(ids: string[], id: string): number {
  const place = ids.indexOf(id);
  return place < 0 ? ids.push(id) - 1 : place;
}

const isSame = (a: Rating, b: Rating): boolean =>
  a.time === b.time &&
  a.day === b.day &&
  a.stars === b.stars &&
  a.barista === b.barista &&
  String(a.products) === String(b.products);

/** A month with each rating put in as many times as its number says, or taken out if that is negative. */
export function repack(
  month: string,
  stored: PackedMonth | undefined,
  changes: Iterable<readonly [Rated, number]>,
): PackedMonth {
  const sample = unpack(stored ? [stored] : []);
  const ratings = sample.toArray();
  const [staffIds, productIds] = [[...sample.staffIds], [...sample.productIds]];
  for (const [{minute, ...rated}, count] of changes) {
    const rating = {
      day: dayNumber(rated.date),
      time: minute === null ? NO_TIME : minute + (rated.weekend ? WEEKEND : 0),
      stars: rated.stars,
      barista: placeIn(staffIds, rated.staffId ?? ''),
      products: rated.productIds.toSorted().map(id => placeIn(productIds, id)),
    };
    for (let i = 0; i < count; i++) ratings.push(rating);
    for (let i = 0; i > count; i--) {
      const place = ratings.findLastIndex(other => isSame(other, rating));
      if (place >= 0) ratings.splice(place, 1);
    }
  }
  const ids = JSON.stringify([staffIds, productIds]);
  return {month, ids, bytes: pack(month, ratings)};
}

/** Text that is equal for two months which hold the same ratings, in whatever order. */
export function contentsOf(month: PackedMonth | undefined): string {
  const sample = unpack(month ? [month] : []);
  const {staffIds, productIds} = sample;
  return sample
    .toArray()
    .map(({day, time, stars, barista, products}) =>
      JSON.stringify([
        [day, time, stars, staffIds[barista]],
        products.map(product => productIds[product]),
      ]),
    )
    .sort()
    .join();
}
