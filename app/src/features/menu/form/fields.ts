import {field, LIMITS, maxPrice, type RecipeLine} from '@coffee/domain';
import {z} from 'zod';
import type {Format} from '../../../components';
import {typed} from '../../../utils/typed';

export interface RecipeValues {
  itemId: string;
  qtyPerPortion: string;
}

export const recipeValues = (
  recipe: readonly RecipeLine[] | null | undefined,
  format: Format,
): RecipeValues[] =>
  (recipe ?? []).map(({itemId, qtyPerPortion, measure}) => ({
    itemId,
    qtyPerPortion: format.fieldText(qtyPerPortion, measure),
  }));

/** The lines whose quantity can be read so far. */
export const readableLines = (
  recipe: readonly RecipeValues[],
  format: Format,
): RecipeLine[] =>
  recipe.flatMap(({itemId, qtyPerPortion}) => {
    const qty = format.parseQuantity(qtyPerPortion);
    return qty.ok ? {itemId, qtyPerPortion: qty.value} : [];
  });

export const recipeRule = (
  format: Format,
): z.ZodType<RecipeLine[], RecipeValues[]> =>
  z.array(
    z
      .custom<RecipeValues>()
      .transform(line => ({...line, ...format.typedIn(line.qtyPerPortion)}))
      .pipe(
        z.object({
          itemId: field.anyId,
          measure: z.string().optional(),
          qtyPerPortion: typed(
            format.parseQuantity,
            field.quantity,
            'Enter a quantity',
          ),
        }),
      ),
  );

export const priceRule = (format: Format): z.ZodType<number, string> =>
  typed(
    format.parseMoney,
    field.amount.max(
      maxPrice(format.currency),
      `Use at most ${format.number(LIMITS.priceMajor)}`,
    ),
    'Enter a price',
  );
