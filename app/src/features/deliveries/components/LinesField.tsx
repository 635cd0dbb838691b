import {
  lastDeliveryFrom,
  lastPurchaseOf,
  LIMITS,
  type Purchase,
  type StockItem,
} from '@coffee/domain';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {
  Button,
  Column,
  FieldFrame,
  ListRow,
  Notice,
  PickerSheet,
  RowGroup,
  useFormat,
} from '../../../components';
import {plural} from '../../../utils/plural';
import {toast} from '../../../utils/toast';
import {namesOf, NewItemSheet} from '../../stock';
import {presetLine, type LineValues} from '../form/lines';
import {repeatedValues, type DeliveryValues, type Known} from '../form/values';
import {DeliveryLineField} from './DeliveryLineField';

interface Props {
  values: DeliveryValues;
  known: Known;
  error: string | undefined;
  showErrors: boolean;
  onChange: (changes: Partial<DeliveryValues>) => void;
}

export function LinesField({
  values: {supplier, lines, purchaseOrderId},
  known,
  error,
  showErrors,
  onChange,
}: Props): ReactElement {
  const format = useFormat();
  const {items, purchasing} = known;
  const [picking, setPicking] = useState(false);
  const [newName, setNewName] = useState<string>();
  const [createdId, setCreatedId] = useState<string>();
  // Only a line that was just picked takes the keyboard.
  const [pickedId, setPickedId] = useState<string>();
  const [openKey, setOpenKey] = useState(
    lines.length === 1 && !purchaseOrderId ? lines[0]?.key : undefined,
  );
  const usual = lastDeliveryFrom(purchasing, supplier);
  const usualIds = new Set(usual?.lines.map(line => line.itemId));

  const lastOf = (itemId: string): Purchase | undefined =>
    lastPurchaseOf(purchasing, itemId, supplier);

  function add(item: StockItem | undefined): void {
    if (item)
      onChange({lines: [...lines, presetLine(item, format, lastOf(item.id))]});
  }

  const replace = (next: LineValues): void =>
    onChange({lines: lines.map(one => (one.key === next.key ? next : one))});

  // A new item gets its line once it is among the known ones.
  const createdIsKnown = items.has(createdId ?? '');
  const addCreated = useEffectEvent(() => add(items.get(createdId ?? '')));
  useEffect(() => {
    if (createdIsKnown) addCreated();
  }, [createdId, createdIsKnown]);

  function repeat(): void {
    if (!usual) return;
    onChange(repeatedValues(usual, known, format));
    const archived = [...items.values()].filter(
      item => item.archived && usualIds.has(item.id),
    );
    if (archived.length > 0)
      toast(`Left out, as archived: ${namesOf(archived)}`);
  }

  return (
    <FieldFrame label="Items" error={error}>
      <Column>
        {usual && lines.length === 0 && (
          <RowGroup>
            <ListRow
              icon="replay"
              title="Repeat last delivery"
              subtitle={`${format.day(usual.date)} · ${plural(usual.lines.length, 'item')} · ${format.money(usual.total)}`}
              onPress={repeat}
            />
          </RowGroup>
        )}
        {!!purchaseOrderId && (
          <Notice
            message="Tick what came."
            action={{
              label: 'Tick all',
              onPress: () =>
                onChange({
                  lines: lines.map(line => ({...line, awaited: false})),
                }),
            }}
          />
        )}
        {lines.length > 0 && (
          <RowGroup>
            {lines.map(line => {
              const item = items.get(line.itemId);
              return (
                item && (
                  <DeliveryLineField
                    key={line.key}
                    values={line}
                    item={item}
                    last={lastOf(item.id)}
                    ticks={!!purchaseOrderId}
                    chosen={line.key === openKey}
                    showErrors={showErrors}
                    autoFocus={item.id === pickedId && !line.qty}
                    onToggle={() =>
                      setOpenKey(line.key === openKey ? undefined : line.key)
                    }
                    onTick={() => replace({...line, awaited: !line.awaited})}
                    onChange={next => {
                      setOpenKey(line.key);
                      replace({...next, awaited: undefined});
                    }}
                    onRemove={() =>
                      onChange({lines: lines.filter(one => one !== line)})
                    }
                  />
                )
              );
            })}
          </RowGroup>
        )}
        <Button
          variant="outline"
          icon="add"
          label="Add item"
          disabled={lines.length >= LIMITS.deliveryLines}
          onPress={() => {
            setOpenKey(undefined);
            setPicking(true);
          }}
        />
      </Column>
      {picking && (
        <PickerSheet
          title="Add item"
          options={[...items.values()]
            .filter(item => !item.archived)
            .sort((a, b) => +usualIds.has(b.id) - +usualIds.has(a.id))
            .map(item => ({
              value: item.id,
              label: item.name,
              detail: lines.some(line => line.itemId === item.id)
                ? 'Already in this delivery'
                : `${format.quantity(item.balance, item, item.minLevel)} in stock`,
            }))}
          create={{label: 'New item', onPress: setNewName}}
          onChange={itemId => {
            setPickedId(itemId);
            add(items.get(itemId));
          }}
          onClose={() => setPicking(false)}
        />
      )}
      {newName !== undefined && (
        <NewItemSheet
          initialName={newName}
          onSaved={setCreatedId}
          onClose={() => setNewName(undefined)}
        />
      )}
    </FieldFrame>
  );
}
