import {formatDate, type RecipeLine} from '@coffee/domain';
import {plural} from '../../../utils/plural';
import {formatRate} from '../../profit';
import {NONE, photoFact, yesOrNo} from './words';
import type {Wording, Wordings, Words} from './words';

const category = (
  action: string,
): Wording<'createCategory' | 'updateCategory' | 'deleteCategory'> => ({
  icon: 'restaurant-menu',
  action,
  subject: ({name}) => name,
  facts: ({name}) => [{label: 'Name', text: name}],
});

const linesOf = (
  recipe: RecipeLine[] | null | undefined,
  {itemName, quantity}: Words,
): string[] =>
  (recipe ?? []).map(
    ({itemId, qtyPerPortion}) =>
      `${itemName(itemId)}: ${quantity(qtyPerPortion, itemId)}`,
  );

/** The record's name, and the date from which the edit redoes sales. */
const named = (
  {name}: {name: string},
  _: Words,
  {args}: {args: object},
): string => {
  const {applyFrom} = args as {applyFrom?: string};
  return applyFrom ? `${name}, for sales from ${formatDate(applyFrom)}` : name;
};

const product = (
  action: string,
): Wording<'createProduct' | 'updateProduct' | 'deleteProduct'> => ({
  icon: 'local-cafe',
  action,
  subject: named,
  facts: (record, words) => [
    {label: 'Name', text: record.name},
    {label: 'Price', text: words.money(record.price)},
    ...(typeof record.taxRate === 'number'
      ? [{label: 'Tax rate', text: formatRate(record.taxRate)}]
      : []),
    {label: 'Category', text: words.categoryName(record.categoryId)},
    {label: 'Description', text: record.description || NONE},
    {label: 'Available', text: yesOrNo(record.available ?? true)},
    {label: 'Recipe', text: linesOf(record.recipe, words).join('\n') || NONE},
    ...(record.sizes ?? []).map(({label, price, recipe}) => ({
      label: `Size ${label}`,
      text: [words.money(price), ...linesOf(recipe, words)].join('\n'),
    })),
    photoFact(record.photoUrl),
  ],
  openForm: (navigation, id) => navigation.navigate('ProductEditor', {id}),
});

const option = (
  action: string,
): Wording<'createOption' | 'updateOption' | 'deleteOption'> => ({
  icon: 'tune',
  action,
  subject: named,
  facts: ({productIds = [], replace = [], ...record}, words) => [
    {label: 'Name', text: record.name},
    {label: 'Group', text: record.group},
    {label: 'Extra price', text: words.money(record.price)},
    {label: 'Available', text: yesOrNo(record.available ?? true)},
    {
      label: 'Replaces',
      text:
        replace
          .map(
            ({itemId, withItemId}) =>
              `${words.itemName(itemId)} with ${withItemId ? words.itemName(withItemId) : 'nothing'}`,
          )
          .join('\n') || NONE,
    },
    {label: 'Adds', text: linesOf(record.add, words).join('\n') || NONE},
    {
      label: 'Offered with',
      text: productIds.map(words.productName).sort().join(', ') || NONE,
    },
  ],
  openForm: (navigation, id) => navigation.navigate('OptionEditor', {id}),
});

export const menuWordings: Wordings = {
  createCategory: category('Add category'),
  updateCategory: category('Edit category'),
  deleteCategory: category('Delete category'),
  orderCategories: {
    icon: 'restaurant-menu',
    action: 'Reorder the menu',
    subject: (_record, _words, {args}) =>
      plural(args.ids.length, 'category', 'categories'),
  },
  createProduct: product('Add product'),
  updateProduct: product('Edit product'),
  deleteProduct: product('Delete product'),
  createOption: option('Add option'),
  updateOption: option('Edit option'),
  deleteOption: option('Delete option'),
};
