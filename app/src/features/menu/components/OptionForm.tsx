import {
  changesUsage,
  itemsUsedBy,
  nameKey,
  type MenuOption,
} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {
  Card,
  Column,
  FilterChips,
  FormPage,
  MoneyField,
  RowGroup,
  SectionHeading,
  SwitchRow,
  Text,
  TextField,
  useFormat,
} from '../../../components';
import {call, useSave} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useField} from '../../../utils/useField';
import {optionRules, optionValues} from '../form/optionValues';
import type {Menu} from '../useMenu';
import {confirmDelete} from '../wording';
import {ChangesField} from './ChangesField';
import {OptionEffect} from './OptionEffect';
import {RedoButton, usePastSales} from './PastSales';
import {TickList} from './TickList';

interface Props {
  title: string;
  /** As the form opened with it. */
  option: MenuOption | undefined;
  menu: Menu;
}

const FIRST_GROUPS = ['Milk', 'Extras'];

export function OptionForm({title, option, menu}: Props): ReactElement {
  const {categories, products, options, items} = menu;
  const navigation = useAppNavigation();
  const format = useFormat();
  const save = useSave();
  const pastSales = usePastSales();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(optionRules(items, format)),
    defaultValues: optionValues(option ?? {}, format),
  });
  const group = useField(control, 'group');
  const available = useField(control, 'available');
  const offered = useField(control, 'productIds');
  const groups =
    options.length > 0
      ? [...new Set(options.map(one => one.group))]
      : FIRST_GROUPS;

  const submit = handleSubmit(async typed => {
    const sibling = options.find(
      one =>
        one.id !== option?.id && nameKey(one.group) === nameKey(typed.group),
    );
    const fields = {...typed, group: (sibling ?? typed).group};
    if (option) {
      const {add, replace} = fields;
      const since = changesUsage(option, fields)
        ? await pastSales.ask(applyFrom =>
            call('previewOptionRedo', {id: option.id, add, replace, applyFrom}),
          )
        : {};
      if (!since) return;
      await save('updateOption', {...fields, ...since}, option);
    } else {
      await save('createOption', fields);
    }
    navigation.goBack();
    toast('Option saved');
  });

  async function remove(saved: MenuOption): Promise<void> {
    if (!(await confirmDelete(saved.name))) return;
    await save('deleteOption', {}, saved);
    navigation.goBack();
    toast('Option deleted');
  }

  function suggestProducts(itemId: string): void {
    if (offered.value.length > 0) return;
    const users = products.filter(one => itemsUsedBy(one).includes(itemId));
    offered.onChange(users.map(({id}) => id));
  }

  return (
    <FormPage
      title={title}
      dirty={formState.isDirty}
      onSave={submit}
      remove={
        option && {label: 'Delete option', onPress: () => remove(option)}
      }>
      <TextField
        label="Name"
        placeholder="Oat milk"
        {...useField(control, 'name')}
      />
      <View>
        <TextField label="Group" {...group} />
        <FilterChips
          label="Groups"
          options={groups.map(name => ({value: name, label: name}))}
          value={group.value}
          onChange={group.onChange}
        />
      </View>
      <MoneyField label="Extra price" {...useField(control, 'price')} />
      <Column>
        <SectionHeading title="Ingredients" />
        <Card accessibilityLabel="Ingredients">
          <ChangesField
            control={control}
            items={items}
            onPicked={suggestProducts}
          />
          <OptionEffect control={control} menu={menu} />
        </Card>
      </Column>
      <Column>
        <SectionHeading title="Offered with" />
        <Card accessibilityLabel="Offered with">
          {products.length === 0 && (
            <Text variant="label" tone="muted">
              No products yet. You can tick this option as you add each one.
            </Text>
          )}
          <TickList
            choices={categories.flatMap(category =>
              products
                .filter(product => product.categoryId === category.id)
                .map(({id, name}) => ({id, name, group: category.name})),
            )}
            value={offered.value}
            onChange={offered.onChange}
          />
        </Card>
      </Column>
      <RowGroup>
        <SwitchRow
          label="Available"
          hint="Switch it off while it is sold out"
          value={available.value}
          onChange={available.onChange}
        />
      </RowGroup>
      {option && (
        <RedoButton
          disabled={formState.isDirty}
          count={applyFrom =>
            call('previewOptionRedo', {id: option.id, applyFrom})
          }
          onApply={since => save('updateOption', since, option)}
        />
      )}
      {pastSales.sheet}
    </FormPage>
  );
}
