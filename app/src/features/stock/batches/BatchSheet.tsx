import {
  batchValue,
  field,
  scaleQuantity,
  toIso,
  toNano,
  type BatchRecipe,
  type StockItem,
} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Column,
  FormSheet,
  KeyValue,
  Notice,
  QuantityField,
  Segments,
  useFormat,
} from '../../../components';
import {useAll, useSave} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {toast} from '../../../utils/toast';
import {typed} from '../../../utils/typed';
import {namesOf} from '../wording';
import {useMadeAt} from './useMadeAt';

const SIZES = [
  {value: 0.5, label: 'Half'},
  {value: 1, label: 'Usual'},
  {value: 2, label: 'Double'},
];

/** A yield this many times the usual one, or as far below it, is asked about. */
const FAR_OFF = 1.5;

interface Props {
  item: StockItem;
  recipe: BatchRecipe;
  onClose: () => void;
}

export function BatchSheet({item, recipe, onClose}: Props): ReactElement {
  const format = useFormat();
  const save = useSave();
  const madeAt = useMadeAt(item);
  const items = useAll('listStockItems').data ?? [];
  const [size, setSize] = useState(1);
  const [typedYield, setTypedYield] = useState<string>();
  const [submitted, setSubmitted] = useState(false);

  const usual = scaleQuantity(recipe.qty, size);
  const text = typedYield ?? format.numberText(usual);
  const {data: qty, error} = typed(
    format.parseQuantity,
    field.quantity,
    'Enter how much it made',
  ).safeParse(text);
  const all = recipe.lines.flatMap(line => {
    const one = items.find(({id}) => id === line.itemId);
    return one ? {...one, needed: scaleQuantity(line.qty, size)} : [];
  });
  const archived = all.filter(one => one.archived);
  const used = all.filter(one => !one.archived);
  const short = used.filter(one => one.needed > one.balance);
  const lines = used.map(({id, needed}) => ({itemId: id, qty: needed}));
  const costs = new Map(used.map(one => [one.id, toNano(one.avgCost)]));
  const value = batchValue(lines, id => costs.get(id) ?? 0n);

  async function make(): Promise<void> {
    setSubmitted(true);
    if (qty === undefined || !(await isMeant(qty))) return;
    const at = await madeAt(qty, lines);
    if (at === null) return;
    const input = {itemId: item.id, qty, lines, at: toIso(at)};
    const {id, reply} = await save('createBatch', input);
    const batch = reply ?? {
      ...input,
      id,
      value,
      shopId: item.shopId,
      version: 1,
      date: format.dateOf(input.at),
    };
    onClose();
    toast(`${format.exactQuantity(qty, item.unit)} of ${item.name} made`, {
      label: 'Undo',
      onPress: () => save('undoBatch', {}, batch),
    });
  }

  /** 6500 typed into a field of litres would fix a cost that is a thousand times too low. */
  const isMeant = async (made: number): Promise<boolean> =>
    (made <= usual * FAR_OFF && made >= usual / FAR_OFF) ||
    confirm({
      title: `Did it make ${format.exactQuantity(made, item.unit)}?`,
      message: `These ingredients usually make ${format.exactQuantity(usual, item.unit)}.`,
      confirmLabel: 'Yes, save',
      cancelLabel: 'Change it',
    });

  return (
    <FormSheet
      title={`Make ${item.name}`}
      dirty={typedYield !== undefined}
      saveDisabled={lines.length === 0}
      onSave={make}
      onClose={onClose}>
      <Segments
        label="Size of the batch"
        options={SIZES}
        value={size}
        onChange={setSize}
      />
      <QuantityField
        label="Real yield"
        hint={
          qty ? `costs ${format.unitCost(value / qty, item.unit)}` : undefined
        }
        unit={item.unit}
        value={text}
        onChange={setTypedYield}
        error={submitted ? error?.issues[0]?.message : undefined}
      />
      <Column gap="sm">
        {used.map(({id, name, needed, unit}) => (
          <KeyValue
            key={id}
            label={name}
            value={format.exactQuantity(needed, unit)}
          />
        ))}
        <KeyValue strong label="Cost" value={format.money(Math.round(value))} />
      </Column>
      {short.length > 0 && (
        <Notice
          tone="warning"
          message={`The books hold too little ${namesOf(short)}. If a delivery is missing, register it first: a batch keeps the cost that it is saved with.`}
        />
      )}
      {archived.length > 0 && (
        <Notice
          tone="warning"
          message={`Archived, and left out until restored: ${namesOf(archived)}.`}
        />
      )}
    </FormSheet>
  );
}
