import {z} from 'zod';
import {LIMITS} from '../limits';
import {nameKey} from '../text';
import {
  amount,
  anyId,
  distinct,
  name,
  note,
  photoUrl,
  quantity,
  shopRecord,
  typedCurrency,
  uuid,
  version,
} from './fields';

const position = z.int().min(0).max(1_000_000);
export const categoryInput = z.object({
  id: uuid,
  name,
  position: position.optional(),
});
export const categoryPatch = z
  .object({name, position})
  .partial()
  .extend({version});
export const categoryOrder = z.object({ids: z.array(anyId).max(LIMITS.page)});
export const categorySchema = shopRecord.extend({name, position});
export type MenuCategory = z.infer<typeof categorySchema>;

const recipeLine = z.object({itemId: anyId, qtyPerPortion: quantity});
export type RecipeLine = z.infer<typeof recipeLine>;
const recipe = z
  .array(recipeLine)
  .max(LIMITS.recipeLines)
  .superRefine(distinct(l => l.itemId, 'itemId', 'This item is listed twice'));

const size = z.object({label: name, price: amount, recipe: recipe.nullish()});

const productFields = z.object({
  categoryId: anyId,
  name,
  description: note,
  price: amount,
  sizes: z
    .array(size)
    .max(LIMITS.sizes)
    .superRefine(
      distinct(s => nameKey(s.label), 'label', 'This size is listed twice'),
    ),
  photoUrl: photoUrl.nullable(),
  available: z.boolean(),
  recipe,
});
export const productInput = productFields
  .partial()
  .required({categoryId: true, name: true, price: true})
  .extend({id: uuid, currency: typedCurrency});
export type ProductInput = z.infer<typeof productInput>;
export const productPatch = productFields
  .partial()
  .extend({version, currency: typedCurrency});
export const productSchema = shopRecord.extend(productFields.shape);
export type Product = z.infer<typeof productSchema>;

/** The menu as customers may see it: no costs or recipes. */
export const serviceMenuSchema = z.object({
  categories: z.array(
    categorySchema.pick({id: true, name: true, position: true}),
  ),
  products: z.array(
    productFields.omit({recipe: true}).extend({
      id: anyId,
      photoUrl: z.string().nullable(),
      sizes: z.array(size.omit({recipe: true})),
    }),
  ),
});
