import {
  field,
  productInput,
  type MenuOption,
  type Product,
} from '@coffee/domain';
import type {Control} from 'react-hook-form';
import {z} from 'zod';
import type {Format} from '../../../components';
import {rateRule, rateText} from '../../profit';
import {priceRule, recipeRule, recipeValues, type RecipeValues} from './fields';

/** A product as typed. A size with no recipe lines uses the product's. */
export interface ProductValues {
  name: string;
  description: string;
  price: string;
  /** Empty for the shop's. */
  taxRate: string;
  categoryId: string;
  photoUrl: string | null;
  available: boolean;
  recipe: RecipeValues[];
  sizes: {label: string; price: string; recipe: RecipeValues[]}[];
  /** The options offered with it, each of which lists it among its products. */
  optionIds: string[];
}

const optionIds = z.array(z.string());
const productFields = productInput
  .omit({id: true, currency: true})
  .required()
  .extend({optionIds});
export type ProductFields = z.infer<typeof productFields>;
export type ProductControl = Control<ProductValues, unknown, ProductFields>;

export const productValues = (
  product: Partial<Product>,
  options: readonly MenuOption[],
  format: Format,
): ProductValues => ({
  name: product.name ?? '',
  description: product.description ?? '',
  price: product.price === undefined ? '' : format.moneyText(product.price),
  taxRate: rateText(product.taxRate),
  categoryId: product.categoryId ?? '',
  photoUrl: product.photoUrl ?? null,
  available: product.available ?? true,
  recipe: recipeValues(product.recipe, format),
  sizes: (product.sizes ?? []).map(size => ({
    label: size.label,
    price: format.moneyText(size.price),
    recipe: recipeValues(size.recipe, format),
  })),
  optionIds: options
    .filter(({productIds}) => productIds.includes(product.id ?? ''))
    .map(({id}) => id),
});

/** Reads the typed numbers, then holds the result to the product's own rules. */
export function productRules(
  format: Format,
): z.ZodType<ProductFields, ProductValues> {
  const [price, recipe] = [priceRule(format), recipeRule(format)];
  return z
    .object({
      name: field.name,
      description: field.note,
      price,
      taxRate: rateRule,
      categoryId: field.anyId,
      photoUrl: field.photoUrl.nullable(),
      available: z.boolean(),
      recipe,
      sizes: z.array(z.object({label: field.name, price, recipe})),
      optionIds,
    })
    .transform(({sizes, ...rest}): ProductFields => ({
      ...rest,
      sizes: sizes.map(({recipe: own, ...size}) =>
        own.length > 0 ? {...size, recipe: own} : size,
      ),
    }))
    .pipe(productFields);
}
