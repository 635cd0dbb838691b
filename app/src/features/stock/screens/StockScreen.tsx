import {matchesSearch, shortages} from '@coffee/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {
  Button,
  EmptyState,
  FilterChip,
  ListPage,
  Page,
  Row,
  type Empty,
} from '../../../components';
import {useAll} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {useCover} from '../../ordering';
import {ItemRow} from '../components/ItemRow';
import {ListSearch} from '../components/ListSearch';
import {StockActions} from '../components/StockActions';
import {StockValue} from '../components/StockValue';

export function StockScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useAll('listStockItems');
  const coverOf = useCover();
  const [search, setSearch] = useState('');
  const [wanted, setFilter] = useState<'low' | 'archived'>();
  const items = query.data;
  const filter =
    wanted === 'archived' && !items?.some(item => item.archived)
      ? undefined
      : wanted;
  const inOrder = useMemo(
    () =>
      items && [
        ...new Set([
          ...shortages(items, coverOf).map(({item}) => item),
          ...items.filter(item => !item.archived),
          ...items,
        ]),
      ],
    [items, coverOf],
  );
  // A search finds archived items too, after the active ones.
  const shown = useMemo(
    () =>
      inOrder
        ?.filter(item =>
          filter === 'low'
            ? item.low && !item.archived
            : search !== '' || item.archived === (filter === 'archived'),
        )
        .filter(item => !search || matchesSearch(item.name, search)),
    [inOrder, search, filter],
  );
  const addItem = {
    label: 'Add item',
    onPress: () => navigation.navigate('ItemForm'),
  };
  const actions = items && (
    <StockActions items={items} onShowArchive={() => setFilter('archived')} />
  );

  if (items?.length === 0) {
    return (
      <Page onRefresh={query.refetch}>
        <EmptyState
          icon="inventory-2"
          title="No stock items yet"
          message="Add what you keep on the shelf, such as milk, beans and cups."
          action={addItem}
        />
        <Button
          variant="plain"
          icon="upload-file"
          label="Import from a spreadsheet"
          onPress={() => navigation.navigate('ImportStock')}
        />
        {actions}
      </Page>
    );
  }

  function empty(): Empty {
    if (search) {
      const title = `No ${filter === 'low' ? 'low ' : ''}item matches “${search}”`;
      return {icon: 'search-off', title, action: addItem};
    }
    return filter === 'low'
      ? {
          icon: 'check-circle',
          title: 'Nothing is low',
          message: 'Every item is at or above its minimum.',
          action: {label: 'Show all', onPress: () => setFilter(undefined)},
        }
      : {icon: 'archive', title: 'Every item is archived', action: addItem};
  }

  return (
    <ListPage
      query={query}
      items={shown}
      renderItem={item => <ItemRow item={item} {...coverOf(item)} />}
      add={shown?.length ? addItem : undefined}
      empty={empty()}
      toolbar={
        <Row wrap>
          <ListSearch onSearch={setSearch} />
          <FilterChip
            label={filter === 'archived' ? 'Archived' : 'Low only'}
            selected={!!filter}
            onPress={() => setFilter(filter ? undefined : 'low')}
          />
        </Row>
      }
      header={
        items &&
        !search && (
          <>
            {actions}
            <StockValue items={items} />
          </>
        )
      }
    />
  );
}
