import {
  field,
  LIMITS,
  maxPrice,
  productInput,
  type Product,
  type RecipeLine,
} from '@coffee/domain';
import type {Control} from 'react-hook-form';
import {z} from 'zod';
import type {Format} from '../../components';
import {typed} from '../../utils/typed';

export interface RecipeValues {
  itemId: string;
  qtyPerPortion: string;
}

/** A product as typed. A size with no recipe lines uses the product's. */
export interface ProductValues {
  name: string;
  description: string;
  price: string;
  categoryId: string;
  photoUrl: string | null;
  available: boolean;
  recipe: RecipeValues[];
  sizes: {label: string; price: string; recipe: RecipeValues[]}[];
}

const productFields = productInput.omit({id: true});
export type ProductFields = z.infer<typeof productFields>;
export type ProductControl = Control<ProductValues, unknown, ProductFields>;

export function productValues(
  product: Partial<Product>,
  format: Format,
): ProductValues {
  const recipeText = (recipe?: RecipeLine[] | null): RecipeValues[] =>
    (recipe ?? []).map(({itemId, qtyPerPortion}) => ({
      itemId,
      qtyPerPortion: format.numberText(qtyPerPortion),
    }));
  return {
    name: product.name ?? '',
    description: product.description ?? '',
    price: product.price === undefined ? '' : format.moneyText(product.price),
    categoryId: product.categoryId ?? '',
    photoUrl: product.photoUrl ?? null,
    available: product.available ?? true,
    recipe: recipeText(product.recipe),
    sizes: (product.sizes ?? []).map(size => ({
      label: size.label,
      price: format.moneyText(size.price),
      recipe: recipeText(size.recipe),
    })),
  };
}

/** Reads the typed numbers, then holds the result to the product's own rules. */
export function productRules(
  format: Format,
): z.ZodType<ProductFields, ProductValues> {
  const price = typed(
    format.parseMoney,
    field.amount.max(
      maxPrice(format.currency),
      `Use at most ${format.number(LIMITS.priceMajor)}`,
    ),
    'Enter a price',
  );
  const recipe = z.array(
    z.object({
      itemId: field.anyId,
      qtyPerPortion: typed(
        format.parseQuantity,
        field.quantity,
        'Enter a quantity',
      ),
    }),
  );
  return z
    .object({
      name: field.name,
      description: field.note,
      price,
      categoryId: field.anyId,
      photoUrl: field.photoUrl.nullable(),
      available: z.boolean(),
      recipe,
      sizes: z.array(z.object({label: field.name, price, recipe})),
    })
    .transform(({sizes, ...rest}): ProductFields => ({
      ...rest,
      sizes: sizes.map(({recipe: own, ...size}) =>
        own.length > 0 ? {...size, recipe: own} : size,
      ),
    }))
    .pipe(productFields);
}
