import {z} from 'zod';
import {LIMITS} from '../limits';
import {nameKey} from '../text';
import {
  amount,
  anyId,
  date,
  distinct,
  name,
  note,
  photoUrl,
  quantity,
  shopRecord,
  typedCurrency,
  typedUnit,
  uuid,
  version,
} from './fields';
import {typedMeasure} from './measures';
import {taxPercent} from './tax';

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

const listedOnce = distinct(
  (line: {itemId: string}) => line.itemId,
  'itemId',
  'This item is listed twice',
);

const recipeLine = z.object({
  itemId: anyId,
  qtyPerPortion: quantity,
  measure: typedMeasure,
  unit: typedUnit,
});
export type RecipeLine = z.infer<typeof recipeLine>;
const recipe = z
  .array(recipeLine)
  .max(LIMITS.recipeLines)
  .superRefine(listedOnce);

const size = z.object({label: name, price: amount, recipe: recipe.nullish()});

const applyFrom = date.meta({
  description:
    'Redoes the write-offs of sales from this date on, by the recipes that this edit changes. An edit that changes nothing redoes them by the present recipes. A changed taxRate applies from this date too, or else from today.',
});
const patchFields = {
  version,
  currency: typedCurrency,
  applyFrom: applyFrom.optional(),
};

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
  taxRate: taxPercent.nullable().meta({
    description:
      "The percentage of tax that its prices include, or null for the shop's.",
  }),
});
export const productInput = productFields
  .partial()
  .required({categoryId: true, name: true, price: true})
  .extend({id: uuid, currency: typedCurrency});
export type ProductInput = z.infer<typeof productInput>;
export const productPatch = productFields.partial().extend(patchFields);
export const productSchema = shopRecord.extend(productFields.shape);
export type Product = z.infer<typeof productSchema>;

/** A null `withItemId` removes the item. */
const replacement = z
  .object({itemId: anyId, withItemId: anyId.nullable()})
  .refine(({itemId, withItemId}) => itemId !== withItemId, {
    path: ['withItemId'],
    message: 'Choose another item',
  });
export type Replacement = z.infer<typeof replacement>;

const optionFields = z.object({
  group: name,
  name,
  price: amount,
  available: z.boolean(),
  productIds: z.array(anyId).max(LIMITS.page),
  add: recipe,
  replace: z.array(replacement).max(LIMITS.recipeLines).superRefine(listedOnce),
});
export const optionInput = optionFields
  .partial()
  .required({group: true, name: true, price: true})
  .extend({id: uuid, currency: typedCurrency});
export type OptionInput = z.infer<typeof optionInput>;
export const optionPatch = optionFields.partial().extend(patchFields);
export const optionSchema = shopRecord.extend(optionFields.shape);
export type MenuOption = z.infer<typeof optionSchema>;

export const productRedo = productFields
  .pick({recipe: true, sizes: true})
  .partial()
  .extend({applyFrom});
export const optionRedo = optionFields
  .pick({add: true, replace: true})
  .partial()
  .extend({applyFrom});
/** How many sales have their write-offs redone. */
export const redoSchema = z.object({saleCount: z.number()});

/** What on the menu is meant by a product id, size or option id that the service sends. */
export const matchSchema = z.object({
  kind: z.enum(['product', 'size', 'option']),
  /** For a size, the product that it is a size of. */
  productId: anyId.optional(),
  sent: anyId,
  /** What the service calls it. */
  name: note,
  /** A product's id, a size's label or an option's id. Null says that it makes no difference to stock. */
  to: anyId.nullable(),
});
export type Match = z.infer<typeof matchSchema>;

/** The menu as customers may see it: no costs or recipes. */
export const serviceMenuSchema = z.object({
  categories: z.array(
    categorySchema.pick({id: true, name: true, position: true}),
  ),
  products: z.array(
    productFields.omit({recipe: true, taxRate: true}).extend({
      id: anyId,
      photoUrl: z.string().nullable(),
      sizes: z.array(size.omit({recipe: true})),
    }),
  ),
  options: z.array(
    optionFields.omit({add: true, replace: true}).extend({id: anyId}),
  ),
});
