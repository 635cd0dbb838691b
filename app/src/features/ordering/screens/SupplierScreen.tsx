import {ISO_WEEKDAYS, isSameName, supplierInput} from '@coffee/domain';
import type {KnownSupplier, Supplier} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {
  Button,
  FieldFrame,
  FilterChip,
  FormPage,
  LoadState,
  Notice,
  Page,
  PickerSheet,
  Row,
  showRefusedFields,
  TextField,
} from '../../../components';
import {useOpened, useSave} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useField} from '../../../utils/useField';
import {SupplierLinks} from '../components/SupplierLinks';
import {useSupply} from '../useSupply';
import {weekdayName, weekdaysText} from '../wording';

const schema = supplierInput.omit({id: true}).required();

interface Props {
  /** Missing for a new supplier. */
  name?: string;
  record?: Supplier;
  suppliers: readonly KnownSupplier[];
}

function SupplierForm({name, record, ...known}: Props): ReactElement {
  const navigation = useAppNavigation();
  const save = useSave();
  const [merging, setMerging] = useState(false);
  // A save that is on its way already shows in the list, and is no other supplier.
  const [suppliers] = useState(known.suppliers);
  const self = suppliers.find(one => isSameName(one.name, name ?? ''));
  const others = suppliers.filter(one => one !== self).map(one => one.name);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: name ?? '',
      contact: record?.contact ?? '',
      deliveryDays: record?.deliveryDays ?? [],
      merges: [],
    },
  });
  const {control} = form;
  const days = useField(control, 'deliveryDays');
  const contact = useField(control, 'contact');
  const merges = useField(control, 'merges');
  const usual =
    !record?.deliveryDays.length && weekdaysText(self?.deliveryDays ?? []);
  const withoutDays = usual
    ? `Until you choose, orders go by recent deliveries: ${usual}.`
    : 'Without any, an order is made to last a week.';
  const mergeable = others.filter(other => !merges.value.includes(other));

  const submit = form.handleSubmit(async ({merges: chosen, ...fields}) => {
    const merged = others.filter(
      other => chosen.includes(other) || isSameName(other, fields.name),
    );
    if (!name && merged.length > 0)
      return form.setError('name', {message: 'You have this supplier already'});
    const agreed =
      merged.length === 0 ||
      (await confirm({
        title: `Merge ${[name, ...merged].join(' and ')}?`,
        message: `All their deliveries and orders will be under ${fields.name}. This cannot be undone.`,
        confirmLabel: 'Merge',
      }));
    if (!agreed) return;
    const taken = name && !record ? [name, ...merged] : merged;
    const input = {...fields, ...(taken.length > 0 && {merges: taken})};
    if (record) await save('updateSupplier', input, record);
    else await save('createSupplier', input);
    toast('Supplier saved');
    navigation.goBack();
  });

  async function remove(saved: Supplier): Promise<void> {
    const agreed = await confirm({
      title: `Remove ${saved.name}?`,
      message:
        'Its contact and delivery days go. Its deliveries and orders stay, and keep it in the list.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!agreed) return;
    await save('deleteSupplier', {}, saved);
    navigation.goBack();
  }

  return (
    <FormPage
      title={name ? 'Supplier' : 'Add supplier'}
      dirty={form.formState.isDirty}
      remove={
        record && {label: 'Remove supplier', onPress: () => remove(record)}
      }
      onSave={() => submit().catch(error => showRefusedFields(form, error))}>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoFocus={!name}
        {...useField(control, 'name')}
      />
      <FieldFrame
        label="Delivery days"
        hint={days.value.length === 0 ? withoutDays : undefined}>
        <Row wrap gap="xs">
          {ISO_WEEKDAYS.map(day => (
            <FilterChip
              key={day}
              label={weekdayName(day)}
              selected={days.value.includes(day)}
              onPress={() =>
                days.onChange(
                  ISO_WEEKDAYS.filter(
                    one => days.value.includes(one) !== (one === day),
                  ),
                )
              }
            />
          ))}
        </Row>
      </FieldFrame>
      <TextField
        label="Contact"
        hint="A person, a phone number or an e-mail address."
        autoCorrect={false}
        {...contact}
      />
      {name && <SupplierLinks supplier={name} contact={contact.value} />}
      {merges.value.length > 0 && (
        <Notice
          message={`Saving merges ${merges.value.join(' and ')} into this supplier.`}
          action={{label: 'Keep apart', onPress: () => merges.onChange([])}}
        />
      )}
      {name && mergeable.length > 0 && (
        <Button
          variant="outline"
          icon="merge"
          label="Merge with another"
          onPress={() => setMerging(true)}
        />
      )}
      {merging && (
        <PickerSheet
          title="Which is the same supplier?"
          options={mergeable.map(other => ({value: other, label: other}))}
          onChange={other => merges.onChange([...merges.value, other])}
          onClose={() => setMerging(false)}
        />
      )}
    </FormPage>
  );
}

export function SupplierScreen(): ReactElement {
  const {id, name} = useParams<'Supplier'>();
  const supply = useSupply();
  const saved = useOpened('getSupplier', id ? {id} : null);
  if (supply.data && (saved.data || !id)) {
    return (
      <SupplierForm
        name={saved.data?.name ?? name}
        record={saved.data}
        suppliers={supply.data.suppliers}
      />
    );
  }
  return (
    <Page title="Supplier">
      <LoadState<unknown> query={supply.data ? saved : supply}>
        {() => null}
      </LoadState>
    </Page>
  );
}
