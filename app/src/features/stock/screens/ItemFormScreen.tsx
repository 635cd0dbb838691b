import type {StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Column, FormPage, SectionHeading} from '../../../components';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {ItemFields} from '../components/ItemFields';
import {OpeningFields} from '../components/OpeningFields';
import {WithItem} from '../components/WithItem';
import {useItemForm} from '../useItemForm';
import {useOpeningStock} from '../useOpeningStock';

function ItemEditor({item}: {item?: StockItem}): ReactElement {
  const navigation = useAppNavigation();
  const form = useItemForm(item);
  const opening = useOpeningStock(form.measured);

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
        unitFixed={item?.hasMovements}
        autoFocus={!item}
      />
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
