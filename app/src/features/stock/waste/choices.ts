import {scaleQuantity} from '@coffee/domain';
import type {
  Product,
  RecipeLine,
  StockItem,
  Unit,
  WasteLine,
} from '@coffee/domain';

/** Something that can be thrown away: a stock item, or a product by its recipe. */
export interface WasteChoice {
  key: string;
  name: string;
  unit: Unit;
  /** What one of it takes from stock. */
  recipe: readonly RecipeLine[];
  /** A product has none. */
  balance?: number;
}

export const itemChoice = ({
  id,
  name,
  unit,
  balance,
}: StockItem): WasteChoice => ({
  key: id,
  name,
  unit,
  balance,
  recipe: [{itemId: id, qtyPerPortion: 1}],
});

/** The products that take any of `items`, size by size where their recipes differ. */
export function productChoices(
  products: readonly Product[],
  items: readonly StockItem[],
): WasteChoice[] {
  const active = new Set(items.map(item => item.id));
  return products
    .flatMap(({id, name, recipe, sizes}) =>
      sizes.some(size => size.recipe?.length)
        ? sizes.map(size => ({
            key: `${id} ${size.label}`,
            name: `${name}, ${size.label}`,
            recipe: size.recipe?.length ? size.recipe : recipe,
          }))
        : {key: id, name, recipe},
    )
    .map(one => ({
      ...one,
      unit: 'pcs' as const,
      recipe: one.recipe.filter(line => active.has(line.itemId)),
    }))
    .filter(one => one.recipe.length > 0);
}

const FEWEST = 6;
const MOST = 12;

/** The items that the sheet opens with: the usual ones, made up with what spoils soonest or is sold as it is. */
export function likelyItems(
  items: readonly StockItem[],
  usualIds: readonly string[],
  products: readonly Product[],
): StockItem[] {
  const usual = usualIds.flatMap(
    id => items.find(item => item.id === id) ?? [],
  );
  const soldAsIs = new Set(
    products.map(
      ({recipe: [line, other]}) =>
        !other && line?.qtyPerPortion === 1 && line.itemId,
    ),
  );
  const daysKept = ({id, shelfLifeDays}: StockItem): number =>
    shelfLifeDays ?? (soldAsIs.has(id) ? 1 : Number.MAX_SAFE_INTEGER);
  const others = items
    .filter(item => !usual.includes(item))
    .sort((a, b) => daysKept(a) - daysKept(b));
  return usual.length >= FEWEST
    ? usual.slice(0, MOST)
    : [...usual, ...others].slice(0, FEWEST);
}

export const linesOf = (
  {name, recipe, balance}: WasteChoice,
  amount: number,
): WasteLine[] =>
  recipe.map(({itemId, qtyPerPortion}) => ({
    itemId,
    qty: scaleQuantity(qtyPerPortion, amount),
    note: balance === undefined ? `${amount} × ${name}` : null,
  }));
