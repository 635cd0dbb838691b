import type {MenuCategory, Product, StockItem} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {
  Card,
  Column,
  FormPage,
  MoneyField,
  PickerField,
  RowGroup,
  SectionHeading,
  SwitchRow,
  TextField,
  useFormat,
} from '../../../components';
import {useSave} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useField} from '../../../utils/useField';
import {PhotoField} from '../../photos';
import {productRules, productValues} from '../productValues';
import {CategorySheet} from './CategorySheet';
import {RecipeField} from './RecipeField';
import {SizesField} from './SizesField';

interface Props {
  /** As the form opened with it. */
  product: Product | undefined;
  /** Where a new product starts. */
  categoryId: string | undefined;
  categories: readonly MenuCategory[];
  items: readonly StockItem[];
}

export function ProductForm({
  product,
  categoryId,
  categories,
  items,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const save = useSave();
  const [newCategory, setNewCategory] = useState<string>();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(productRules(format)),
    defaultValues: productValues(product ?? {categoryId}, format),
  });
  const category = useField(control, 'categoryId');
  const available = useField(control, 'available');

  const submit = handleSubmit(async fields => {
    if (product) await save('updateProduct', fields, product);
    else await save('createProduct', fields);
    navigation.goBack();
    toast('Product saved');
  });

  async function remove(saved: Product): Promise<void> {
    const sure = await confirm({
      title: `Delete ${saved.name}?`,
      message: 'It leaves the menu now. Past orders keep its name and price.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    await save('deleteProduct', {}, saved);
    navigation.goBack();
    toast('Product deleted');
  }

  return (
    <FormPage
      title={product ? 'Edit product' : 'Add product'}
      dirty={formState.isDirty}
      onSave={submit}
      remove={
        product && {label: 'Delete product', onPress: () => remove(product)}
      }>
      <TextField label="Name" {...useField(control, 'name')} />
      <MoneyField label="Price" {...useField(control, 'price')} />
      <PickerField
        label="Category"
        options={categories.map(({id, name}) => ({value: id, label: name}))}
        create={{label: 'New category', onPress: setNewCategory}}
        value={category.value}
        error={category.error}
        onChange={category.onChange}
      />
      <TextField
        multiline
        label="Description"
        {...useField(control, 'description')}
      />
      <PhotoField label="Photo" {...useField(control, 'photoUrl')} />
      <RowGroup>
        <SwitchRow
          label="Available"
          hint="Customers can see and order it"
          value={available.value}
          onChange={available.onChange}
        />
      </RowGroup>
      <Column>
        <SectionHeading title="Recipe" />
        <Card accessibilityLabel="Recipe">
          <RecipeField control={control} items={items} />
        </Card>
      </Column>
      <SizesField control={control} items={items} />
      {newCategory !== undefined && (
        <CategorySheet
          initialName={newCategory}
          onSaved={category.onChange}
          onClose={() => setNewCategory(undefined)}
        />
      )}
    </FormPage>
  );
}
