import {
  field,
  MEASURES,
  nameKey,
  newStockItem,
  type StockItem,
  type Unit,
} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {z} from 'zod';
import {useFormat, type Format} from '../../components';
import {newId, useAll, useSave} from '../../store';
import {typed} from '../../utils/typed';
import type {Measured} from './useMeasuredInput';

interface Typed {
  name: string;
  unit: Unit;
  minLevel: string;
  packs: {name: string; qty: string}[];
  shelfLifeDays: string;
  batchRecipe: {qty: string; lines: {itemId: string; qty: string}[]};
}
type ItemFields = Pick<StockItem, keyof Typed | 'minMeasure'>;
export type ItemControl = Control<Typed, unknown, ItemFields>;

export interface ItemForm {
  id: string;
  control: ItemControl;
  dirty: boolean;
  /** The unit and the packs that are filled in so far. */
  measured: Measured;
  /** Gives the checked fields; where there are none, the form shows why. */
  check: () => Promise<ItemFields | undefined>;
  save: (fields: ItemFields) => Promise<void>;
}

const RESERVED = new Set(
  Object.values(MEASURES).map(({name}) => nameKey(name)),
);

function packRule(
  format: Format,
): z.ZodType<ItemFields['packs'][number], Typed['packs'][number]> {
  const read = z.object({
    name: field.name.refine(
      name => !RESERVED.has(nameKey(name)),
      'This is a unit. Name the pack, such as “case”',
    ),
    qty: typed(format.parseQuantity, field.quantity, 'Enter its size'),
    measure: z.string().optional(),
  });
  return z
    .custom<Typed['packs'][number]>()
    .transform(pack => ({...pack, ...format.typedIn(pack.qty)}))
    .pipe(read);
}

/** An item without ingredients has no recipe, whatever yield was typed. */
function recipeRule(
  format: Format,
): z.ZodType<ItemFields['batchRecipe'], Typed['batchRecipe']> {
  const qty = typed(format.parseQuantity, field.quantity, 'Enter a quantity');
  const lines = z.array(z.object({itemId: field.anyId, qty}));
  return z
    .custom<Typed['batchRecipe']>()
    .transform(recipe => (recipe.lines.length > 0 ? recipe : null))
    .pipe(z.object({qty, lines}).nullable());
}

function itemRule(
  format: Format,
  others: readonly StockItem[],
): z.ZodType<ItemFields, Typed> {
  const read = z.object({
    name: field.name.superRefine((name, context) => {
      const twin = others.find(one => nameKey(one.name) === nameKey(name));
      if (!twin) return;
      context.addIssue(
        twin.archived
          ? 'An archived item has this name. Restore it, or choose another name'
          : 'You already have an item with this name',
      );
    }),
    unit: field.unit,
    minLevel: z
      .string()
      .transform(text => text.trim() || '0')
      .pipe(typed(format.parseQuantity, field.level)),
    minMeasure: z.string().nullable(),
    packs: z.array(packRule(format)).pipe(newStockItem.shape.packs.unwrap()),
    shelfLifeDays: z
      .string()
      .transform((text): ItemFields['shelfLifeDays'] =>
        text.trim() ? Number(text) : null,
      )
      .pipe(newStockItem.shape.shelfLifeDays),
    batchRecipe: recipeRule(format),
  });
  return z
    .custom<Typed>()
    .transform(item => ({
      ...item,
      minMeasure: format.typedIn(item.minLevel).measure ?? null,
    }))
    .pipe(read);
}

/** The fields of a new item, or of `item` as it was when the form opened. */
export function useItemForm(item?: StockItem, initialName = ''): ItemForm {
  const format = useFormat();
  const save = useSave();
  const [opened] = useState(item);
  const [id] = useState(() => item?.id ?? newId());
  const items = useAll('listStockItems').data ?? [];
  const others = items.filter(
    one => one.id !== id && nameKey(one.name) !== nameKey(opened?.name ?? ''),
  );
  const {control, handleSubmit, formState} = useForm<
    Typed,
    unknown,
    ItemFields
  >({
    resolver: zodResolver(itemRule(format, others)),
    defaultValues: {
      name: opened?.name ?? initialName,
      unit: opened?.unit ?? 'g',
      minLevel: opened?.minLevel
        ? format.fieldText(opened.minLevel, opened.minMeasure)
        : '',
      packs: (opened?.packs ?? []).map(({name, qty, measure}) => ({
        name,
        qty: format.fieldText(qty, measure),
      })),
      shelfLifeDays: String(opened?.shelfLifeDays ?? ''),
      batchRecipe: {
        qty: opened?.batchRecipe
          ? format.numberText(opened.batchRecipe.qty)
          : '',
        lines: (opened?.batchRecipe?.lines ?? []).map(({itemId, qty}) => ({
          itemId,
          qty: format.numberText(qty),
        })),
      },
    },
  });
  const [unit, typedPacks] = useWatch({control, name: ['unit', 'packs']});
  const packs = new Map(
    typedPacks
      .flatMap(pack => packRule(format).safeParse(pack).data ?? [])
      .map(pack => [pack.name, pack]),
  );
  return {
    id,
    control,
    dirty: formState.isDirty,
    measured: {unit, packs: [...packs.values()]},
    check: () =>
      new Promise(resolve => handleSubmit(resolve, () => resolve(undefined))()),
    async save(fields) {
      // A new item is already there when only its opening stock failed to save.
      const record = opened ?? items.find(one => one.id === id);
      if (record) await save('updateStockItem', fields, record);
      else await save('createStockItem', {id, ...fields});
    },
  };
}
