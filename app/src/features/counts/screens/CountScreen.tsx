import {hasFigure} from '@coffee/domain';
import type {Count, StockItem} from '@coffee/domain';
import {useMemo, type ReactElement} from 'react';
import {FlatList, Platform, StyleSheet, type ViewStyle} from 'react-native';
import {
  ActionError,
  Button,
  EmptyState,
  FilterChip,
  LoadState,
  Page,
  PageFrame,
  Row,
  Text,
  useFormat,
} from '../../../components';
import {useAll, usePaged} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {space} from '../../../utils/theme';
import {useAction} from '../../../utils/useAction';
import {ListSearch} from '../../stock';
import {AreaChips} from '../components/AreaChips';
import {CountFooter} from '../components/CountFooter';
import {CountRow} from '../components/CountRow';
import {confirmFinish} from '../confirmFinish';
import {progressOf} from '../entries';
import {rowKey, rowsOf} from '../rows';
import {useAreas} from '../useAreas';
import {useCountSheet} from '../useCountSheet';
import {shortlist, useShownRows} from '../useShownRows';

const TITLE = 'Inventory';

/** As a flex column, the browser would lay out every row of the list at each key. */
const STACKED = Platform.select<object>({web: {display: 'block'}}) as ViewStyle;

function Counting({
  stock,
  draft,
}: {
  stock: readonly StockItem[];
  draft: Count | undefined;
}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const sheet = useCountSheet(draft);
  const action = useAction();
  const areas = useAreas();
  const rows = useMemo(() => {
    const lines = draft?.lines.filter(hasFigure) ?? [];
    return rowsOf(stock, areas, new Map(lines.map(one => [one.itemId, one])));
  }, [stock, areas, draft]);
  const {area, search, only, areaIds, inArea, shown, filter} = useShownRows(
    rows,
    useParams<'Count'>()?.search ?? '',
  );
  const recounted = only?.label === 'Recount' ? only.keys : undefined;
  const hasHeadings = area === null && areaIds.length > 1;
  const showAll = (): void => filter({only: undefined});

  function showRemaining(): void {
    const {uncounted} = progressOf(rows, sheet.entries.getState());
    filter({only: shortlist('Not counted', uncounted)});
  }

  async function askToFinish(): Promise<void> {
    const answer = await confirmFinish({sheet, rows, areas, recounted}, format);
    if (answer === 'finish') {
      await action.run(async () =>
        navigation.replace('CountDetail', {id: await sheet.finish()}),
      );
    } else if (answer) {
      filter({area: null, search: '', only: shortlist('Recount', answer)});
    }
  }

  async function askToDiscard(): Promise<void> {
    const agreed = await confirm({
      title: 'Discard this inventory?',
      message: 'The counts typed so far will be lost. No balance changes.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (!agreed) return;
    await action.run(async () => {
      await sheet.discard();
      navigation.goBack();
    });
  }

  return (
    <PageFrame
      title={TITLE}
      backDisabled={action.busy}
      actions={[
        {
          icon: 'shelves',
          label: 'Storage areas',
          disabled: action.busy,
          onPress: () => navigation.navigate('StorageAreas'),
        },
        {
          icon: 'delete-outline',
          label: 'Discard inventory',
          disabled: action.busy,
          onPress: askToDiscard,
        },
      ]}
      toolbar={
        <>
          <Row wrap>
            <ListSearch
              key={String(!!recounted)}
              initial={search}
              onSearch={text => filter({search: text})}
            />
            <FilterChip
              label={only?.label ?? 'Not counted'}
              selected={!!only}
              onPress={only ? showAll : showRemaining}
            />
          </Row>
          {areaIds.length > 1 && (
            <AreaChips
              {...{areaIds, areas}}
              value={area}
              onChange={choice => filter({area: choice})}
            />
          )}
        </>
      }
      footer={
        <>
          <ActionError action={action} />
          <CountFooter rows={inArea} sheet={sheet}>
            <Button label="Finish" busy={action.busy} onPress={askToFinish} />
          </CountFooter>
        </>
      }>
      {scroll => (
        <FlatList
          // Another area starts at its first shelf.
          key={String(area)}
          {...scroll}
          style={STACKED}
          contentContainerStyle={[scroll.contentContainerStyle, STACKED]}
          data={shown}
          keyExtractor={rowKey}
          renderItem={({item: row, index}) => (
            <>
              {hasHeadings &&
                (index === 0 || shown[index - 1]?.areaId !== row.areaId) && (
                  <Text
                    variant="label"
                    bold
                    tone="muted"
                    role="heading"
                    aria-level={2}
                    style={styles.heading}>
                    {areas.nameOf(row.areaId)}
                  </Text>
                )}
              <CountRow {...row} {...{areas, sheet}} disabled={action.busy} />
            </>
          )}
          // Few rows, in small batches: mounting more would hold up the keys.
          initialNumToRender={7}
          maxToRenderPerBatch={2}
          windowSize={5}
          removeClippedSubviews={false}
          ListEmptyComponent={
            search ? (
              <EmptyState
                icon="search-off"
                title={`No item matches “${search}”`}
              />
            ) : (
              <EmptyState
                icon="check-circle"
                title="Everything is counted"
                action={{
                  label: 'Show all',
                  onPress: showAll,
                }}
              />
            )
          }
        />
      )}
    </PageFrame>
  );
}

export function CountScreen(): ReactElement {
  const navigation = useAppNavigation();
  const stock = useAll('listStockItems');
  const drafts = usePaged('listCounts', {status: 'draft'});
  const draft = drafts.data?.[0];
  const areas = useAll('listStorageAreas');
  if (stock.data && drafts.data && !areas.isPending) {
    if (draft || stock.data.some(item => !item.archived)) {
      return <Counting stock={stock.data} draft={draft} />;
    }
  }
  return (
    <Page title={TITLE}>
      <LoadState<unknown>
        query={areas.isPending ? areas : stock.data ? drafts : stock}>
        {() => (
          <EmptyState
            icon="inventory-2"
            title="Nothing to count yet"
            action={{
              label: 'Add item',
              onPress: () => navigation.navigate('ItemForm'),
            }}
          />
        )}
      </LoadState>
    </Page>
  );
}

const styles = StyleSheet.create({heading: {paddingBottom: space.sm}});
