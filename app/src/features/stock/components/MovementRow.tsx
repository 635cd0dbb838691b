import {
  describeMove,
  roundNano,
  toNano,
  type Movement,
  type MoveType,
  type StockItem,
  type Unit,
} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  ListRow,
  StatusChip,
  WaitingChip,
  Text,
  useFormat,
  type Format,
  type IconName,
} from '../../../components';
import type {Marked} from '../../../store';
import {choose} from '../../../utils/dialog';
import {useAppNavigation} from '../../../utils/navigation';
import {settlerOf, type ItemActions} from '../useItemActions';
import {whyBalanceStays} from '../wording';

/** The screen of the document behind a movement. */
type Source =
  | 'DeliveryDetail'
  | 'ReturnDetail'
  | 'BatchDetail'
  | 'OrderDetail'
  | 'CountDetail';

const LOOKS: Record<
  MoveType,
  {icon: IconName; remark?: string; undoable?: true; source?: Source}
> = {
  receipt: {icon: 'local-shipping', source: 'DeliveryDetail'},
  return: {icon: 'assignment-return', source: 'ReturnDetail'},
  batch: {icon: 'blender', source: 'BatchDetail'},
  ingredient: {icon: 'blender', source: 'BatchDetail'},
  sale: {icon: 'local-cafe', source: 'OrderDetail'},
  waste: {icon: 'delete-outline', undoable: true},
  addition: {icon: 'swap-vert', undoable: true},
  cost: {icon: 'sell', undoable: true},
  opening: {icon: 'inventory-2', undoable: true},
  count: {icon: 'fact-check', source: 'CountDetail'},
  correction: {
    icon: 'fact-check',
    source: 'CountDetail',
    remark: 'A late entry changed this count. The balance stayed as counted.',
  },
  clearing: {
    icon: 'inventory-2',
    remark: 'Opening stock already allows for what came before it.',
  },
};

function changeText(
  {type, kind, qty, unitCost}: Movement,
  unit: Unit,
  format: Format,
): string {
  if (type === 'cost') return format.unitCost(unitCost, unit);
  if (type === 'return' && qty === 0) return 'Price only';
  const wasTyped =
    kind === 'delivery' || (kind === 'manual' && type !== 'clearing');
  return wasTyped
    ? (qty > 0 ? '+' : '') + format.exactQuantity(qty, unit)
    : format.signedQuantity(qty, unit);
}

interface Props {
  movement: Marked<Movement>;
  item: StockItem;
  /** Whether the document behind it still holds this item. */
  hasSource: boolean;
  actions: ItemActions;
}

export function MovementRow({
  movement,
  item,
  hasSource,
  actions,
}: Props): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const {type, date, refId, qty, note, at, balanceAfter} = movement;
  const {unit} = item;
  const isWholeDay = type === 'sale' && refId === null;
  const title = isWholeDay ? 'Sales' : describeMove(movement);
  const {icon, remark = note, undoable, source} = LOOKS[type];
  const cancelled = movement.reversed || movement.isReversal;
  const isCost = type === 'cost';
  const change = changeText(movement, unit, format);
  const worth = format.money(Math.abs(roundNano(toNano(movement.value))));

  async function open(): Promise<void> {
    if (isWholeDay)
      return navigation.navigate('ItemSales', {id: item.id, date});
    if (source) return navigation.navigate(source, {id: refId ?? ''});
    const settler = settlerOf(item, movement);
    const effect = settler
      ? `It can be undone. ${whyBalanceStays(settler, [item])}`
      : 'Undoing it puts stock and cost back as they were without it.';
    const correct = {label: 'Correct', value: () => actions.open('opening')};
    const undo = {
      label: 'Undo',
      value: () => actions.undo(movement),
      destructive: true,
    };
    const chosen = await choose<() => unknown>({
      title,
      message: `${change}, ${format.dayTime(at)}. ${effect}`,
      choices: type === 'opening' ? [correct, undo] : [undo],
      cancelLabel: 'Keep',
    });
    await chosen?.();
  }

  return (
    <ListRow
      icon={icon}
      iconTone={cancelled || qty < 0 ? 'muted' : 'accent'}
      title={title}
      titleTone={cancelled ? 'muted' : 'text'}
      subtitle={
        (isWholeDay ? 'Until ' : '') +
        format.time(at) +
        (isCost ? '' : ` · ${worth}`)
      }
      value={change}
      valueTone={cancelled ? 'muted' : qty > 0 ? 'positive' : 'text'}
      valueNote={
        balanceAfter === null || isCost
          ? undefined
          : `${format.quantity(balanceAfter, unit, item.minLevel)} left`
      }
      onPress={
        (source ? isWholeDay || hasSource : undoable && !cancelled)
          ? open
          : undefined
      }>
      {remark ? (
        <Text variant="label" tone="muted">
          {remark}
        </Text>
      ) : null}
      {cancelled && (
        <StatusChip
          label={movement.isReversal ? 'Reversal' : 'Undone'}
          icon="undo"
          tone="muted"
        />
      )}
      {movement.waiting && <WaitingChip />}
    </ListRow>
  );
}
