import {matchesSearch} from '@coffee/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {
  Button,
  EmptyState,
  FilterChip,
  ListPage,
  Page,
  Row,
  UnderlinedTabs,
  type Empty,
} from '../../../components';
import {useAll} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {ItemRow} from '../components/ItemRow';
import {ListSearch} from '../components/ListSearch';
import {StockOverview} from '../components/StockOverview';

export function StockScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useAll('listStockItems');
  const [search, setSearch] = useState('');
  const [lowOnly, setLowOnly] = useState(false);
  const [wantsArchive, setWantsArchive] = useState(false);
  const items = query.data;
  const archivedCount = items?.filter(item => item.archived).length ?? 0;
  const inArchive = wantsArchive && archivedCount > 0 && !lowOnly;
  // A search finds archived items too, after the active ones.
  const shown = useMemo(
    () =>
      items
        ?.filter(item =>
          lowOnly
            ? item.low && !item.archived
            : search !== '' || item.archived === inArchive,
        )
        .filter(item => !search || matchesSearch(item.name, search))
        .sort((a, b) => Number(a.archived) - Number(b.archived)),
    [items, search, lowOnly, inArchive],
  );
  const addItem = {
    label: 'Add item',
    onPress: () => navigation.navigate('ItemForm'),
  };
  const importItems = {
    label: 'Import from a spreadsheet',
    icon: 'upload-file',
    onPress: () => navigation.navigate('ImportStock'),
  } as const;

  if (items?.length === 0) {
    return (
      <Page onRefresh={query.refetch}>
        <EmptyState
          icon="inventory-2"
          title="No stock items yet"
          message="Add what you keep on the shelf, such as milk, beans and cups."
          action={addItem}
        />
        <Button variant="plain" {...importItems} />
        <StockOverview items={items} />
      </Page>
    );
  }

  function empty(): Empty {
    if (search) {
      const title = `No ${lowOnly ? 'low ' : ''}item matches “${search}”`;
      return {icon: 'search-off', title, action: addItem};
    }
    return lowOnly
      ? {
          icon: 'check-circle',
          title: 'Nothing is low',
          message: 'Every item is at or above its minimum.',
          action: {label: 'Show all', onPress: () => setLowOnly(false)},
        }
      : {icon: 'archive', title: 'Every item is archived', action: addItem};
  }

  return (
    <ListPage
      query={query}
      items={shown}
      renderItem={item => <ItemRow item={item} />}
      actions={[importItems]}
      empty={empty()}
      toolbar={
        <Row wrap>
          <ListSearch onSearch={setSearch} />
          <FilterChip
            label="Low only"
            selected={lowOnly}
            onPress={() => setLowOnly(!lowOnly)}
          />
        </Row>
      }
      header={
        items &&
        !search && (
          <>
            <StockOverview items={items} />
            {archivedCount > 0 && !lowOnly && (
              <UnderlinedTabs
                label="Items"
                value={inArchive}
                onChange={setWantsArchive}
                options={[
                  {value: false, label: 'Active'},
                  {value: true, label: `Archived (${archivedCount})`},
                ]}
              />
            )}
          </>
        )
      }
    />
  );
}
