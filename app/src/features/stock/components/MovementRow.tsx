import {
  COST_CORRECTION,
  LATE_ENTRY,
  roundNano,
  toNano,
  type Movement,
  type Unit,
} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  ListRow,
  StatusChip,
  WaitingChip,
  Text,
  useFormat,
} from '../../../components';
import type {Marked} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation} from '../../../utils/navigation';
import {describeMovement} from '../wording';

const SOURCES = {
  delivery: 'DeliveryDetail',
  sale_writeoff: 'OrderDetail',
  inventory_adjust: 'CountDetail',
} as const;

interface Props {
  movement: Marked<Movement>;
  unit: Unit;
  /** Whether the delivery, order or count behind it still holds this item. */
  hasSource: boolean;
  onUndo: (movement: Movement) => unknown;
}

export function MovementRow({
  movement,
  unit,
  hasSource,
  onUndo,
}: Props): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const {kind, reason, refId, qty, note, at, balanceAfter} = movement;
  const {title, icon} = describeMovement(movement);
  const cancelled = movement.reversed || movement.isReversal;
  const isCost = reason === COST_CORRECTION;
  const change = isCost
    ? format.unitCost(movement.unitCost, unit)
    : format.signedQuantity(qty, unit);
  const worth = format.money(Math.abs(roundNano(toNano(movement.value))));
  const remark =
    reason === LATE_ENTRY
      ? 'A late entry changed this count. The balance stayed as counted.'
      : note;

  async function open(): Promise<void> {
    if (kind !== 'manual') {
      return navigation.navigate(SOURCES[kind], {id: refId ?? ''});
    }
    const agreed = await confirm({
      title,
      message: `${change}, ${format.dayTime(at)}. Undoing it puts stock and cost back as they were without it.`,
      confirmLabel: 'Undo',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (agreed) await onUndo(movement);
  }

  return (
    <ListRow
      icon={icon}
      iconTone={cancelled || qty < 0 ? 'muted' : 'accent'}
      title={title}
      titleTone={cancelled ? 'muted' : 'text'}
      subtitle={format.time(at) + (isCost ? '' : ` · ${worth}`)}
      value={change}
      valueTone={cancelled ? 'muted' : qty > 0 ? 'positive' : 'text'}
      valueNote={
        balanceAfter === null || isCost
          ? undefined
          : `${format.quantity(balanceAfter, unit)} left`
      }
      onPress={(kind === 'manual' ? !cancelled : hasSource) ? open : undefined}>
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
