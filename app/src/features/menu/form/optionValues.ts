import {optionInput, unitMismatch} from '@coffee/domain';
import type {MenuOption, Replacement, StockItem} from '@coffee/domain';
import type {Control} from 'react-hook-form';
import {z} from 'zod';
import type {Format} from '../../../components';
import {priceRule, recipeRule, recipeValues, type RecipeValues} from './fields';

/** An option as typed. */
export interface OptionValues {
  name: string;
  group: string;
  price: string;
  available: boolean;
  replace: Replacement[];
  add: RecipeValues[];
  productIds: string[];
}

const optionFields = optionInput.omit({id: true, currency: true}).required();
type OptionFields = z.infer<typeof optionFields>;
export type OptionControl = Control<OptionValues, unknown, OptionFields>;

export const optionValues = (
  option: Partial<MenuOption>,
  format: Format,
): OptionValues => ({
  name: option.name ?? '',
  group: option.group ?? '',
  price: format.moneyText(option.price ?? 0),
  available: option.available ?? true,
  replace: option.replace ?? [],
  add: recipeValues(option.add, format),
  productIds: option.productIds ?? [],
});

export const optionRules = (
  items: readonly StockItem[],
  format: Format,
): z.ZodType<OptionFields, OptionValues> =>
  optionFields.extend({
    price: priceRule(format),
    add: recipeRule(format),
    replace: optionFields.shape.replace.superRefine((lines, context) => {
      const wrong = unitMismatch(lines, id => items.find(one => one.id === id));
      if (wrong) context.addIssue({code: 'custom', ...wrong});
    }),
  });
