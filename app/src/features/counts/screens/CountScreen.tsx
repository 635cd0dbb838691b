import {matchesSearch} from '@coffee/domain';
import type {Count, StockItem} from '@coffee/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {FlatList, Platform, type ViewStyle} from 'react-native';
import {
  ActionError,
  Button,
  EmptyState,
  FilterChip,
  LoadState,
  Page,
  PageFrame,
  Row,
  useFormat,
} from '../../../components';
import {useAll, usePaged} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {useAction} from '../../../utils/useAction';
import {ListSearch} from '../../stock';
import {CountFooter} from '../components/CountFooter';
import {CountRow} from '../components/CountRow';
import {confirmFinish} from '../confirmFinish';
import {progressOf, type Progress} from '../entries';
import {useCountSheet} from '../useCountSheet';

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
  const initialSearch = useParams<'Count'>()?.search ?? '';
  const [search, setSearch] = useState(initialSearch);
  // Fixed when the filter goes on, so that a row does not vanish at its first digit.
  const [remaining, setRemaining] = useState<ReadonlySet<string>>();
  const lines = useMemo(
    () =>
      new Map(
        draft?.lines
          .filter(line => line.counted !== null)
          .map(line => [line.itemId, line]),
      ),
    [draft],
  );
  const items = useMemo(
    () => stock.filter(item => !item.archived || lines.has(item.id)),
    [stock, lines],
  );
  const shown = useMemo(
    () =>
      items.filter(
        ({id, name}) =>
          (remaining?.has(id) ?? true) &&
          (!search || matchesSearch(name, search)),
      ),
    [items, remaining, search],
  );
  const progress = (): Progress =>
    progressOf(items, lines, sheet.entries.getState());
  const showRemaining = (): void =>
    setRemaining(new Set(progress().uncounted.map(item => item.id)));

  async function askToFinish(): Promise<void> {
    if (!(await confirmFinish(sheet, progress, format))) return;
    await action.run(async () =>
      navigation.replace('CountDetail', {id: await sheet.finish()}),
    );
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
          icon: 'delete-outline',
          label: 'Discard inventory',
          disabled: action.busy,
          onPress: askToDiscard,
        },
      ]}
      toolbar={
        <Row wrap>
          <ListSearch initial={initialSearch} onSearch={setSearch} />
          <FilterChip
            label="Not counted"
            selected={!!remaining}
            onPress={remaining ? () => setRemaining(undefined) : showRemaining}
          />
        </Row>
      }
      footer={
        <>
          <ActionError action={action} />
          <CountFooter {...{items, lines, sheet}}>
            <Button label="Finish" busy={action.busy} onPress={askToFinish} />
          </CountFooter>
        </>
      }>
      {scroll => (
        <FlatList
          {...scroll}
          style={STACKED}
          contentContainerStyle={[scroll.contentContainerStyle, STACKED]}
          data={shown}
          keyExtractor={item => item.id}
          renderItem={({item}) => (
            <CountRow
              {...{item, sheet}}
              line={lines.get(item.id)}
              disabled={action.busy}
            />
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
                  onPress: () => setRemaining(undefined),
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
  if (stock.data && drafts.data) {
    if (draft || stock.data.some(item => !item.archived)) {
      return <Counting stock={stock.data} draft={draft} />;
    }
  }
  return (
    <Page title={TITLE}>
      <LoadState<unknown> query={stock.data ? drafts : stock}>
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
