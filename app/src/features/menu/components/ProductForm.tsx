import {
  addDays,
  changesUsage,
  itemsUsedBy,
  MATCH_DAYS,
  type Product,
} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {
  Button,
  Card,
  Column,
  FormPage,
  NumberField,
  PickerField,
  RowGroup,
  SectionHeading,
  SwitchRow,
  TextField,
  useFormat,
} from '../../../components';
import {call, useSave, useShop} from '../../../store';
import {inform} from '../../../utils/dialog';
import {messageOf} from '../../../utils/errors';
import {useAppNavigation} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useField} from '../../../utils/useField';
import {PhotoField} from '../../photos';
import {changesRate, formatRate, TaxFromField} from '../../profit';
import {productRules, productValues} from '../form/productValues';
import type {Menu} from '../useMenu';
import {confirmDelete} from '../wording';
import {CategorySheet} from './CategorySheet';
import {RedoButton, usePastSales} from './PastSales';
import {PriceField} from './PriceField';
import {RecipeField} from './RecipeField';
import {SizesField} from './SizesField';
import {TickList} from './TickList';

interface Props {
  title: string;
  /** As the form opened with it. */
  product: Product | undefined;
  /** That product, or what a new one starts from. */
  start: Partial<Product>;
  menu: Menu;
}

export function ProductForm({
  title,
  product,
  start,
  menu,
}: Props): ReactElement {
  const {categories, options, items} = menu;
  const navigation = useAppNavigation();
  const format = useFormat();
  const {shop} = useShop();
  const [save, saveRate] = [useSave(), useSave()];
  const hasRecipe = !!product && itemsUsedBy(product).length > 0;
  // A first recipe is usually one that was missing.
  const pastSales = usePastSales(
    hasRecipe ? {} : {applyFrom: addDays(format.today, -MATCH_DAYS)},
  );
  const [newCategory, setNewCategory] = useState<string>();
  const [opened] = useState(() => productValues(start, options, format));
  const {control, handleSubmit, setValue, formState} = useForm({
    resolver: zodResolver(productRules(format)),
    defaultValues: opened,
  });
  const category = useField(control, 'categoryId');
  const available = useField(control, 'available');
  const offered = useField(control, 'optionIds');
  const rate = useField(control, 'taxRate');
  const isNewRate = !!product && changesRate(rate.value, product.taxRate);
  // A product's first rate is usually one that it has had for as long as the shop's.
  const [taxFrom, setTaxFrom] = useState(
    (opened.taxRate ? null : shop.taxFrom) ?? format.today,
  );

  /** Only the options that the owner has ticked or unticked here are changed. */
  async function offerWith(productId: string, ticked: string[]): Promise<void> {
    const before = product ? opened.optionIds : [];
    for (const option of options) {
      const isTicked = ticked.includes(option.id);
      if (isTicked === before.includes(option.id)) continue;
      const others = option.productIds.filter(id => id !== productId);
      const productIds = isTicked ? [...others, productId] : others;
      await save('updateOption', {productIds}, option).catch(error =>
        inform(`${option.name} was not changed`, messageOf(error)),
      );
    }
  }

  const submit = handleSubmit(async ({optionIds, taxRate, ...fields}) => {
    const {recipe, sizes} = fields;
    const since =
      product && changesUsage(product, fields)
        ? await pastSales.ask(applyFrom =>
            call('previewProductRedo', {
              id: product.id,
              recipe,
              sizes,
              applyFrom,
            }),
          )
        : {};
    if (!since) return;
    // An edit has one date, and the rate's may differ from the recipe's.
    if (isNewRate)
      await saveRate('updateProduct', {taxRate, applyFrom: taxFrom}, product);
    const {id} = product
      ? await save('updateProduct', {...fields, ...since}, product)
      : await save('createProduct', {...fields, taxRate});
    await offerWith(id, optionIds);
    navigation.goBack();
    toast('Product saved');
  });

  async function remove(saved: Product): Promise<void> {
    if (!(await confirmDelete(saved.name))) return;
    await save('deleteProduct', {}, saved);
    navigation.goBack();
    toast('Product deleted');
  }

  return (
    <FormPage
      title={title}
      dirty={formState.isDirty}
      onSave={submit}
      remove={
        product && {label: 'Delete product', onPress: () => remove(product)}
      }>
      <TextField label="Name" {...useField(control, 'name')} />
      <PriceField
        control={control}
        start={start}
        onSizePrices={prices =>
          prices.forEach((price, index) =>
            setValue(`sizes.${index}.price`, format.moneyText(price), {
              shouldDirty: true,
            }),
          )
        }
      />
      {(shop.hasTax || opened.taxRate !== '') && (
        <NumberField
          label="Tax rate"
          trailing="%"
          hint={`Leave it empty for the shop’s ${formatRate(shop.taxRate ?? 0)}.`}
          {...rate}
        />
      )}
      {isNewRate && <TaxFromField value={taxFrom} onChange={setTaxFrom} />}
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
      {options.length > 0 && (
        <Column>
          <SectionHeading title="Options" />
          <Card accessibilityLabel="Options">
            <TickList
              choices={options}
              value={offered.value}
              onChange={offered.onChange}
            />
          </Card>
        </Column>
      )}
      {hasRecipe && (
        <RedoButton
          disabled={formState.isDirty}
          count={applyFrom =>
            call('previewProductRedo', {id: product.id, applyFrom})
          }
          onApply={since => save('updateProduct', since, product)}
        />
      )}
      {product && (
        <Button
          variant="outline"
          icon="content-copy"
          label="Duplicate product"
          onPress={() =>
            navigation.replace('ProductEditor', {copyOf: product.id})
          }
        />
      )}
      {pastSales.sheet}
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
