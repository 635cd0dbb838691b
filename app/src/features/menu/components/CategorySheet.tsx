import {
  CATEGORY_EXISTS,
  categoryInput,
  takesCategoryName,
  type MenuCategory,
} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {FormSheet, TextField} from '../../../components';
import {useAll, useSave} from '../../../store';
import {useField} from '../../../utils/useField';

interface Props {
  /** The one to rename; without it, a category is added. */
  category?: MenuCategory;
  initialName?: string;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function CategorySheet({
  category,
  initialName = '',
  onSaved,
  onClose,
}: Props): ReactElement {
  const save = useSave();
  // As the sheet opened: a save that is tried again must not meet its own name.
  const [others = []] = useState(useAll('listCategories').data);
  const rules = categoryInput
    .pick({name: true})
    .refine(({name}) => !takesCategoryName(others, {id: category?.id, name}), {
      path: ['name'],
      message: CATEGORY_EXISTS,
    });
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(rules),
    defaultValues: {name: category?.name ?? initialName},
  });
  const submit = handleSubmit(async fields => {
    const {id} = category
      ? await save('updateCategory', fields, category)
      : await save('createCategory', fields);
    onSaved?.(id);
    onClose();
  });
  return (
    <FormSheet
      title={category ? 'Rename category' : 'New category'}
      dirty={formState.isDirty}
      onSave={submit}
      onClose={onClose}>
      <TextField
        autoFocus
        label="Category name"
        placeholder="Coffee"
        {...useField(control, 'name')}
      />
    </FormSheet>
  );
}
