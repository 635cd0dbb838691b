import {matchesSearch} from '@coffee/domain';
import type {StockItem, StorageArea} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  Fill,
  Icon,
  SearchField,
  Sheet,
  Text,
  Touchable,
} from '../../../components';
import {size, space} from '../../../utils/theme';
import {namesOf} from '../../stock';

export interface Shelving {
  stock: readonly StockItem[];
  /** The shop's other areas. */
  others: readonly StorageArea[];
  /** This area's items, in shelf order. */
  value: string[];
  onChange: (itemIds: string[]) => void;
}

/** Ticks an area's items. The order of the taps becomes the shelf order. */
export function ShelfSheet({
  stock,
  others,
  value,
  onChange,
  onClose,
}: Shelving & {onClose: () => void}): ReactElement {
  const [search, setSearch] = useState('');
  const active = stock.filter(item => !item.archived);
  const activeIds = new Set(active.map(item => item.id));
  const shelved = value.filter(id => activeIds.has(id));

  function row({id, name}: StockItem): ReactElement {
    const place = shelved.indexOf(id) + 1;
    const elsewhere = namesOf(others.filter(one => one.itemIds.includes(id)));
    return (
      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={place > 0}
        onPress={() =>
          onChange(place > 0 ? value.filter(one => one !== id) : [...value, id])
        }
        style={styles.row}>
        <Icon
          name={place > 0 ? 'check-box' : 'check-box-outline-blank'}
          tone={place > 0 ? 'accent' : 'muted'}
        />
        <Fill>
          <Text>{name}</Text>
          {elsewhere ? (
            <Text
              variant="label"
              tone="muted">{`${place > 0 ? 'Also in' : 'In'} ${elsewhere}`}</Text>
          ) : null}
        </Fill>
        {place > 0 && (
          <Text bold tone="accent">
            {place}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Sheet
      tall
      title="Items kept here"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}>
      <Column gap="sm" style={styles.inset}>
        <Text variant="label" tone="muted">
          Tap them in the order that you walk past them.
        </Text>
        <SearchField label="Search items" value={search} onChange={setSearch} />
      </Column>
      <FlatList
        data={active.filter(item => matchesSearch(item.name, search))}
        keyExtractor={item => item.id}
        renderItem={({item}) => row(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        ListEmptyComponent={
          <EmptyState icon="search-off" title={`No item matches “${search}”`} />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
