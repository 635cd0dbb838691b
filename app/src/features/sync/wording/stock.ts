import {describeMove, motionOf, worthOf} from '@coffee/domain';
import {plural} from '../../../utils/plural';
import {NONE, yesOrNo, type Wording, type Wordings, type Words} from './words';

const linesText = (
  lines: readonly {itemId: string; qty: number}[],
  {itemName, quantity}: Words,
): string =>
  lines
    .map(({itemId, qty}) => `${itemName(itemId)} ${quantity(qty, itemId)}`)
    .join(', ');

const item = (
  action: string,
): Wording<'createStockItem' | 'updateStockItem'> => ({
  icon: 'inventory-2',
  action,
  subject: ({name}) => name,
  openForm: (navigation, id) => navigation.navigate('ItemForm', {id}),
  facts: (
    {
      name,
      unit,
      minLevel = 0,
      packs = [],
      archived = false,
      shelfLifeDays,
      batchRecipe,
    },
    words,
  ) => [
    {label: 'Name', text: name},
    {label: 'Unit', text: unit},
    {label: 'Minimum level', text: words.quantity(minLevel, unit)},
    {
      label: 'Packs',
      text:
        packs
          .map(pack => `${pack.name}: ${words.quantity(pack.qty, unit)}`)
          .join('\n') || NONE,
    },
    {
      label: 'Shelf life',
      text: shelfLifeDays ? plural(shelfLifeDays, 'day') : NONE,
    },
    {
      label: 'Batch recipe',
      text: batchRecipe
        ? `${linesText(batchRecipe.lines, words)}\nMakes ${words.quantity(batchRecipe.qty, unit)}`
        : NONE,
    },
    {label: 'Archived', text: yesOrNo(archived)},
  ],
});

const opening: Wording<'correctOpening'> = {
  icon: 'inventory-2',
  action: 'Correct opening stock',
  subject: ({name, unit}, words, {args}) =>
    `${name}, ${words.quantity(args.qty, unit)}`,
  facts(record, words) {
    // The edit's own figures lie on the item, beside its `opening`.
    const {qty = 0, unitCost} = {...record.opening, ...record};
    return [
      {label: 'Opening stock', text: words.quantity(qty, record.unit)},
      {label: 'Worth', text: words.money(worthOf(qty, unitCost ?? 0))},
    ];
  },
};

const movement = (
  action: string,
): Wording<'createMovement' | 'undoMovement'> => ({
  icon: 'swap-vert',
  action,
  subject: (record, {itemName, quantity}) =>
    [
      itemName(record.itemId),
      record.qty !== 0 && quantity(record.qty, record.itemId),
      describeMove(motionOf(record)).toLowerCase(),
    ]
      .filter(Boolean)
      .join(', '),
});

const waste = (action: string): Wording<'createWaste' | 'undoWaste'> => ({
  icon: 'delete-outline',
  action,
  subject: ({lines}, words) => linesText(lines, words),
});

const batch = (action: string): Wording<'createBatch' | 'undoBatch'> => ({
  icon: 'blender',
  action,
  subject: (record, words) => linesText([record], words),
  facts: ({lines}, words) => [
    {label: 'Ingredients', text: linesText(lines, words)},
  ],
});

export const stockWordings: Wordings = {
  createStockItem: item('Add item'),
  updateStockItem: item('Edit item'),
  correctOpening: opening,
  createMovement: movement('Record stock change'),
  undoMovement: movement('Undo stock change'),
  createWaste: waste('Record waste'),
  undoWaste: waste('Undo waste'),
  createBatch: batch('Make a batch'),
  undoBatch: batch('Undo batch'),
};
