import type {StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  Column,
  FormPage,
  NumberField,
  SectionHeading,
} from '../../../components';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useField} from '../../../utils/useField';
import {BatchRecipeFields} from '../batches/BatchRecipeFields';
import {ItemFields} from '../components/ItemFields';
import {OpeningFields} from '../components/OpeningFields';
import {WithItem} from '../components/WithItem';
import {useItemForm} from '../useItemForm';
import {useOpeningStock} from '../useOpeningStock';
import {useRecipesWith} from '../useRecipesWith';
import {nameList} from '../wording';

function whyUnitIsFixed(
  item?: StockItem,
  recipes: string[] = [],
): string | undefined {
  if (item?.hasMovements) {
    return 'The unit is fixed while this item has stock movements that are not undone.';
  }
  return recipes.length > 0
    ? `The unit is fixed while this item is used in ${nameList(recipes)}.`
    : undefined;
}

function ItemEditor({item}: {item?: StockItem}): ReactElement {
  const navigation = useAppNavigation();
  const form = useItemForm(item);
  const opening = useOpeningStock(form.measured);
  const recipes = useRecipesWith(form.id);

  async function save(): Promise<void> {
    const figures = opening.dirty ? opening.check() : {qty: 0};
    const fields = await form.check();
    if (!fields || !figures) return;
    await form.save(fields);
    await opening.add(form.id, figures);
    toast(`${fields.name} ${item ? 'saved' : 'added'}`);
    navigation.goBack();
  }

  return (
    <FormPage
      title={item ? 'Edit item' : 'Add item'}
      dirty={form.dirty || opening.dirty}
      onSave={save}>
      <ItemFields
        form={form}
        unitFixed={whyUnitIsFixed(item, recipes)}
        autoFocus={!item}
      />
      <NumberField
        label="Shelf life"
        hint="Suggested orders last no longer than this"
        placeholder="No limit"
        trailing="days"
        keyboardType="number-pad"
        {...useField(form.control, 'shelfLifeDays')}
      />
      <BatchRecipeFields form={form} />
      {!item && (
        <Column>
          <SectionHeading title="Opening stock (optional)" />
          <OpeningFields form={opening} unit={form.measured.unit} />
        </Column>
      )}
    </FormPage>
  );
}

export function ItemFormScreen(): ReactElement {
  const id = useParams<'ItemForm'>()?.id;
  return id ? (
    <WithItem id={id}>{item => <ItemEditor item={item} />}</WithItem>
  ) : (
    <ItemEditor />
  );
}
