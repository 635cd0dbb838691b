import {RETURN_TITLES, type Return, type StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  ActionError,
  Button,
  ListRow,
  RowGroup,
  SectionHeading,
  useFormat,
} from '../../../components';
import {useSave} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAction} from '../../../utils/useAction';
import {announce} from '../wording';

interface Props {
  returns: readonly Return[];
  items: readonly StockItem[];
}

/** A delivery's returns and credit notes, each of which can be undone. */
export function Returns({returns, items}: Props): ReactElement {
  const format = useFormat();
  const save = useSave();
  const action = useAction();

  async function undo(record: Return): Promise<void> {
    const sure = await confirm({
      title: 'Undo this credit?',
      message: `The credit of ${format.money(record.total)} is removed, and your stock is as if it had never been entered.`,
      confirmLabel: 'Undo credit',
      destructive: true,
    });
    if (!sure) return;
    await save('undoReturn', {}, record);
    const before = {receivedAt: Date.parse(record.at), lines: record.lines};
    announce('Credit undone', {items, before}, format);
  }

  function row(record: Return): ReactElement {
    const title = `${RETURN_TITLES[record.reason]} · ${format.money(record.total)}`;
    const lines = record.lines.map(({itemId, qty, total}) => {
      const item = items.find(one => one.id === itemId);
      const quantity = item && qty > 0 && format.exactQuantity(qty, item);
      return [item?.name, quantity, format.money(total)]
        .filter(Boolean)
        .join(' · ');
    });
    const tax = record.tax > 0 && `Tax · ${format.money(record.tax)}`;
    return (
      <ListRow
        key={record.id}
        title={title}
        subtitle={[format.day(record.date), ...lines, tax, record.note]
          .filter(Boolean)
          .join('\n')}
        trailing={
          <Button
            variant="plain"
            label="Undo"
            accessibilityLabel={`Undo: ${title}`}
            disabled={action.busy}
            onPress={() => action.run(() => undo(record))}
          />
        }
      />
    );
  }

  return (
    <>
      {returns.length > 0 && (
        <>
          <SectionHeading title="Returns and credits" />
          <RowGroup>{returns.map(row)}</RowGroup>
        </>
      )}
      <ActionError action={action} />
    </>
  );
}
