import type {StockItem} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  FieldFrame,
  IconButton,
  ListRow,
  PickerSheet,
  RowGroup,
  Text,
} from '../../../components';
import {ShelfSheet, type Shelving} from './ShelfSheet';

/** An area's items in shelf order, with ways to choose, move and remove them. An archived one keeps its place unseen. */
export function ShelfField(shelving: Shelving): ReactElement {
  const {stock, value, onChange} = shelving;
  const [choosing, setChoosing] = useState(false);
  const [moving, setMoving] = useState<StockItem>();
  const items = new Map(stock.map(item => [item.id, item]));
  const shelved = value
    .flatMap(id => items.get(id) ?? [])
    .filter(item => !item.archived);
  const without = ({id}: StockItem): string[] =>
    value.filter(one => one !== id);

  function move(item: StockItem, afterId: string): void {
    const order = without(item);
    order.splice(order.indexOf(afterId) + 1, 0, item.id);
    onChange(order);
  }

  return (
    <FieldFrame label="Items, in shelf order">
      <Button
        variant="outline"
        icon="add"
        label="Choose items"
        onPress={() => setChoosing(true)}
      />
      {shelved.length > 0 && (
        <RowGroup>
          {shelved.map((item, index) => (
            <ListRow
              key={item.id}
              title={item.name}
              leading={<Text tone="muted">{index + 1}</Text>}
              trailing={
                <>
                  <IconButton
                    icon="swap-vert"
                    label={`Move ${item.name}`}
                    disabled={shelved.length === 1}
                    onPress={() => setMoving(item)}
                  />
                  <IconButton
                    icon="close"
                    label={`Remove ${item.name}`}
                    onPress={() => onChange(without(item))}
                  />
                </>
              }
            />
          ))}
        </RowGroup>
      )}
      {choosing && (
        <ShelfSheet {...shelving} onClose={() => setChoosing(false)} />
      )}
      {moving && (
        <PickerSheet
          title={`Move ${moving.name}`}
          options={[
            {value: '', label: 'First'},
            ...shelved
              .filter(({id}) => id !== moving.id)
              .map(({id, name}) => ({value: id, label: `After ${name}`})),
          ]}
          value={value[value.indexOf(moving.id) - 1] ?? ''}
          onChange={afterId => move(moving, afterId)}
          onClose={() => setMoving(undefined)}
        />
      )}
    </FieldFrame>
  );
}
