import {
  costOf,
  field,
  settledBy,
  toIso,
  toMilli,
  WASTE_REASONS,
  type Product,
  type StockItem,
  type WasteInput,
} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  FieldFrame,
  FilterChips,
  FormPage,
  KeyValue,
  LoadState,
  Page,
  PickerSheet,
  Row,
  RowGroup,
  useFormat,
} from '../../../components';
import {useAll, useRead} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {typed} from '../../../utils/typed';
import {
  itemChoice,
  likelyItems,
  linesOf,
  productChoices,
  type WasteChoice,
} from '../waste/choices';
import {useEarlierTime} from '../waste/useEarlierTime';
import {useRecordWaste} from '../waste/useRecordWaste';
import {WasteRow} from '../waste/WasteRow';
import {WhenField} from '../waste/WhenField';
import {namesOf, reasonLabel} from '../wording';

const REASONS = WASTE_REASONS.map(value => ({
  value,
  label: reasonLabel(value),
}));

interface Props {
  items: StockItem[];
  products: readonly Product[];
  usualIds: readonly string[];
}

function WasteForm({items, products, usualIds}: Props): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const record = useRecordWaste();
  // The rows keep their places, whatever arrives while the sheet is open.
  const [likely] = useState(() =>
    likelyItems(items, usualIds, products).map(itemChoice),
  );
  const [added, setAdded] = useState<WasteChoice[]>([]);
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [reason, setReason] = useState<WasteInput['reason']>();
  const [date, setDate] = useState<string>();
  const [picking, setPicking] = useState<{
    title: string;
    among: WasteChoice[];
  }>();
  const [submitted, setSubmitted] = useState(false);
  const earlier = useEarlierTime(date ?? format.today);

  const rule = typed(format.parseQuantity, field.level);
  const rows = [...likely, ...added].map(choice => {
    const value = texts[choice.key] ?? '';
    const {data: amount, error} = rule.safeParse(value.trim() || '0');
    return {choice, value, amount, error: error?.issues[0]?.message};
  });
  const filled = rows.filter(row => row.amount !== 0);
  const lines = filled.flatMap(({choice, amount}) =>
    amount ? linesOf(choice, amount) : [],
  );
  const moved = items.filter(({id}) => lines.some(line => line.itemId === id));
  const worth = costOf(
    lines.map(line => [line.itemId, toMilli(line.qty)]),
    itemId => moved.find(({id}) => id === itemId)?.avgCost ?? 0,
  );
  const pickers = [
    {title: 'Other item', among: items.map(itemChoice)},
    {title: 'Product', among: productChoices(products, items)},
  ]
    .map(({title, among}) => ({
      title,
      among: among.filter(({key}) => !rows.some(row => row.choice.key === key)),
    }))
    .filter(({among}) => among.length > 0);

  const type = (key: string, text: string): void =>
    setTexts(all => ({...all, [key]: text}));

  function add(key: string): void {
    const choice = picking?.among.find(one => one.key === key);
    if (!choice) return;
    setAdded([...added, choice]);
    if (choice.unit === 'pcs') type(key, '1');
  }

  async function save(): Promise<void> {
    setSubmitted(true);
    if (!reason || lines.length === 0 || rows.some(row => row.error)) return;
    const at = date ? await earlier.settle(moved) : undefined;
    if (at === null) return;
    const counted = at ? moved.filter(item => settledBy(item, at)) : [];
    const stays =
      counted.length > 0
        ? `. The balance of ${namesOf(counted)} stays as counted`
        : '';
    await record(
      {reason, lines, at: at ? toIso(at) : undefined},
      `${namesOf(filled.map(row => row.choice))} written off${stays}`,
    );
    navigation.goBack();
  }

  return (
    <FormPage
      title="Waste"
      dirty={filled.length > 0}
      saveDisabled={!!date && !earlier.ready}
      summary={
        lines.length > 0 && (
          <KeyValue strong label="Worth" value={format.money(worth)} />
        )
      }
      onSave={save}>
      <WhenField value={date} onChange={setDate} />
      <FieldFrame
        label="Reason"
        error={submitted && !reason ? 'Choose a reason' : undefined}>
        <FilterChips
          label="Reason"
          options={REASONS}
          value={reason}
          onChange={setReason}
        />
      </FieldFrame>
      <FieldFrame
        label="What was thrown away"
        error={
          submitted && filled.length === 0
            ? 'Enter at least one quantity'
            : undefined
        }>
        <RowGroup>
          {rows.map((row, index) => (
            <WasteRow
              key={row.choice.key}
              {...row}
              error={submitted ? row.error : undefined}
              autoFocus={index >= likely.length}
              onChange={text => type(row.choice.key, text)}
            />
          ))}
        </RowGroup>
      </FieldFrame>
      <Row wrap>
        {pickers.map(picker => (
          <Button
            key={picker.title}
            variant="outline"
            icon="add"
            label={picker.title}
            style={styles.picker}
            onPress={() => setPicking(picker)}
          />
        ))}
      </Row>
      {picking && (
        <PickerSheet
          title={picking.title}
          options={picking.among.map(({key, name}) => ({
            value: key,
            label: name,
          }))}
          onChange={add}
          onClose={() => setPicking(undefined)}
        />
      )}
    </FormPage>
  );
}

export function WasteScreen(): ReactElement {
  const items = useAll('listStockItems');
  const products = useAll('listProducts');
  const usual = useRead('getUsualWaste');
  if (!items.data || usual.isPending || products.isPending) {
    return (
      <Page title="Waste">
        <LoadState query={{...items, data: undefined}}>{() => null}</LoadState>
      </Page>
    );
  }
  return (
    <WasteForm
      items={items.data.filter(item => !item.archived)}
      products={products.data ?? []}
      usualIds={usual.data?.itemIds ?? []}
    />
  );
}

const styles = StyleSheet.create({picker: {flexGrow: 1, maxWidth: '100%'}});
