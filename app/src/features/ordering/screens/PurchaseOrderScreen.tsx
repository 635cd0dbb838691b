import {estimateOf, isSameName, matchesSearch} from '@coffee/domain';
import type {PurchaseOrder, Suggestion, Supply} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ActionError,
  Button,
  Card,
  DateField,
  FilterChips,
  FormPage,
  KeyValue,
  LoadState,
  NumberField,
  Page,
  PickerSheet,
  Row,
  Text,
  TextField,
  useFormat,
} from '../../../components';
import {useOpened, useSave, useShop} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {shareText} from '../../../utils/shareText';
import {toast} from '../../../utils/toast';
import {useAction} from '../../../utils/useAction';
import {useLatest} from '../../../utils/useLatest';
import {LineLabel} from '../components/LineLabel';
import {useOrderForm} from '../useOrderForm';
import {useSupply} from '../useSupply';
import {nearDate, orderText, stockText} from '../wording';

interface Props {
  supply: Supply;
  from?: string;
  order?: PurchaseOrder;
}

const MOST_SUPPLIERS_OFFERED = 6;

function OrderEditor({supply, from, order}: Props): ReactElement {
  const format = useFormat();
  const {shop, today} = useShop();
  const navigation = useAppNavigation();
  const save = useSave();
  const form = useOrderForm(supply, from, order);
  const [tried, setTried] = useState(false);
  const [adding, setAdding] = useState(false);
  const errors = tried ? form.errors : {};
  const estimate = estimateOf(form.lines);
  const sharing = useAction();
  const type = ({item}: Suggestion, text: string): void =>
    form.change({typed: {...form.typed, [item.id]: text}});

  async function submit({share = false} = {}): Promise<void> {
    setTried(true);
    if (!form.input) return;
    if (share && !(await shareText(orderText(shop.name, form, format)))) return;
    if (order) await save('updatePurchaseOrder', form.input, order);
    else await save('createPurchaseOrder', form.input);
    navigation.goBack();
  }

  const shareAndSave = useLatest(() => submit({share: true}));

  async function cancel(placed: PurchaseOrder): Promise<void> {
    const agreed = await confirm({
      title: 'Cancel this order?',
      message: `Its items will be suggested again. The app does not tell ${placed.supplier}.`,
      confirmLabel: 'Cancel order',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!agreed) return;
    await save('deletePurchaseOrder', {}, placed);
    toast('Order cancelled');
    navigation.goBack();
  }

  return (
    <FormPage
      title={order ? 'On order' : 'New order'}
      dirty={form.dirty && !sharing.busy}
      saveDisabled={sharing.busy}
      saveLabel="Save order"
      onSave={submit}
      remove={order && {label: 'Cancel order', onPress: () => cancel(order)}}
      summary={
        estimate > 0 && (
          <KeyValue label="About" value={format.money(estimate)} />
        )
      }>
      {from ? (
        <Text variant="title" role="heading" aria-level={2}>
          {from}
        </Text>
      ) : (
        <View>
          <TextField
            label="Supplier"
            autoCapitalize="words"
            value={form.supplier}
            error={errors.supplier}
            onChange={supplier => form.change({supplier})}
          />
          <FilterChips
            label="Your suppliers"
            options={supply.suppliers
              .filter(({name}) => !isSameName(name, form.supplier))
              .filter(({name}) => matchesSearch(name, form.supplier))
              .slice(0, MOST_SUPPLIERS_OFFERED)
              .map(({name}) => ({value: name, label: name}))}
            value={form.supplier}
            onChange={supplier => form.change({supplier})}
          />
        </View>
      )}
      <DateField
        label="Arrives"
        value={form.date}
        min={order && order.date < today ? order.date : today}
        hint={`It should last until ${nearDate(form.until, today)}.`}
        error={errors.date}
        onChange={chosenDate => form.change({chosenDate})}
      />
      <Card>
        {form.rows.map(({line, text, error}) => (
          <Row key={line.item.id} wrap>
            <LineLabel line={line} date={form.date} />
            <NumberField
              hideLabel
              label={`Order ${line.item.name}, ${line.pack.name}`}
              trailing={line.pack.name}
              placeholder="0"
              value={text}
              error={error}
              onChange={next => type(line, next)}
              style={styles.count}
            />
          </Row>
        ))}
        {errors.lines && (
          <Text variant="label" tone="negative" role="alert">
            {errors.lines}
          </Text>
        )}
        <Button
          variant="plain"
          icon="add"
          label="Add item"
          onPress={() => setAdding(true)}
        />
      </Card>
      <ActionError action={sharing} />
      <Button
        variant="outline"
        icon="ios-share"
        label="Share and save"
        busy={sharing.busy}
        onPress={() => sharing.run(shareAndSave)}
      />
      {adding && (
        <PickerSheet
          title="Add item"
          options={form.others.map(one => ({
            value: one.item.id,
            label: one.item.name,
            detail: stockText(one, format),
          }))}
          onClose={() => setAdding(false)}
          onChange={id => {
            const one = form.others.find(({item}) => item.id === id);
            if (one)
              type(one, format.quantityText(one.qty || one.pack.qty, one.pack));
          }}
        />
      )}
    </FormPage>
  );
}

export function PurchaseOrderScreen(): ReactElement {
  const {id, supplier} = useParams<'PurchaseOrder'>();
  const supply = useSupply();
  const order = useOpened('getPurchaseOrder', id ? {id} : null);
  if (supply.data && (order.data || !id)) {
    return (
      <OrderEditor
        supply={supply.data}
        from={order.data?.supplier ?? supplier}
        order={order.data}
      />
    );
  }
  return (
    <Page title={id ? 'On order' : 'New order'}>
      <LoadState<unknown> query={supply.data ? order : supply}>
        {() => null}
      </LoadState>
    </Page>
  );
}

const styles = StyleSheet.create({count: {flexGrow: 1, flexBasis: 116}});
