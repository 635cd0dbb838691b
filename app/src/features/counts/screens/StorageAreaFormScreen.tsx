import {nameKey, storageAreaInput} from '@coffee/domain';
import type {StockItem, StorageArea} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import type {z} from 'zod';
import {
  FieldFrame,
  FormPage,
  LoadState,
  Page,
  Segments,
  showRefusedFields,
  TextField,
} from '../../../components';
import {useAll, useOpened, useSave} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useField} from '../../../utils/useField';
import {ShelfField} from '../components/ShelfField';
import {useAreas} from '../useAreas';

const TITLE = 'Storage area';
const SERVING = 'Do baristas serve from here?';
const USES = [
  {value: true, label: 'Yes'},
  {value: false, label: 'No'},
];

function AreaForm({
  area,
  stock,
}: {
  area?: StorageArea;
  stock: readonly StockItem[];
}): ReactElement {
  const navigation = useAppNavigation();
  const save = useSave();
  // As the form opened: a save that is tried again must not meet its own name.
  const [others] = useState(useAreas().list.filter(({id}) => id !== area?.id));
  const rules = storageAreaInput
    .omit({id: true})
    .refine(
      ({name}) => others.every(one => nameKey(one.name) !== nameKey(name)),
      {
        path: ['name'],
        message: 'There is already an area with this name',
      },
    );
  const [defaultValues] = useState((): Partial<z.input<typeof rules>> => ({
    name: area?.name ?? '',
    serving: area?.serving,
    // Undoing an import removes its items.
    itemIds: area?.itemIds.filter(id => stock.some(one => one.id === id)) ?? [],
  }));
  const form = useForm<z.input<typeof rules>>({
    resolver: zodResolver(rules),
    defaultValues,
  });
  const {control} = form;
  const serving = useField(control, 'serving');

  const submit = form.handleSubmit(async fields => {
    if (area) await save('updateStorageArea', fields, area);
    else await save('createStorageArea', fields);
    navigation.goBack();
  });

  async function remove(saved: StorageArea): Promise<void> {
    const agreed = await confirm({
      title: `Delete ${saved.name}?`,
      message:
        'Its items and their balances stay. One that is also kept in another area will be counted only there.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await save('deleteStorageArea', {}, saved);
    toast(`${saved.name} deleted`);
    navigation.goBack();
  }

  return (
    <FormPage
      title={TITLE}
      dirty={form.formState.isDirty}
      remove={area && {label: 'Delete area', onPress: () => remove(area)}}
      onSave={() => submit().catch(error => showRefusedFields(form, error))}>
      <TextField
        autoFocus={!area}
        label="Name"
        placeholder="Fridge"
        {...useField(control, 'name')}
      />
      <FieldFrame
        label={SERVING}
        hint="Choose No for a storeroom of spares. The answer keeps a count right if you sell between counting two areas."
        error={serving.error}>
        <Segments
          label={SERVING}
          options={USES}
          value={serving.value}
          onChange={serving.onChange}
        />
      </FieldFrame>
      <ShelfField {...{stock, others}} {...useField(control, 'itemIds')} />
    </FormPage>
  );
}

export function StorageAreaFormScreen(): ReactElement {
  const params = useParams<'StorageAreaForm'>();
  const saved = useOpened('getStorageArea', params ?? null);
  const stock = useAll('listStockItems');
  if (stock.data && (!params || saved.data))
    return <AreaForm area={saved.data} stock={stock.data} />;
  return (
    <Page title={TITLE}>
      <LoadState<unknown> query={stock.data ? saved : stock}>
        {() => null}
      </LoadState>
    </Page>
  );
}
