import type {MenuOption} from '@coffee/domain';
import type {ReactElement, ReactNode} from 'react';
import {
  ListPage,
  ListRow,
  Row,
  StatusChip,
  Switch,
  useFormat,
  WaitingChip,
} from '../../../components';
import {useAll, useSave, type Marked} from '../../../store';
import {inform} from '../../../utils/dialog';
import {messageOf} from '../../../utils/errors';
import {useAppNavigation} from '../../../utils/navigation';
import type {Menu} from '../useMenu';
import {optionCostText} from '../wording';

function OptionRow({
  option,
  menu,
}: {
  option: Marked<MenuOption>;
  menu: Menu;
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const save = useSave();
  const {id, name, price, productIds, available} = option;
  return (
    <ListRow
      title={name}
      titleTone={available ? 'text' : 'muted'}
      subtitle={[
        price > 0 ? format.signedMoney(price) : 'Free',
        optionCostText(option, menu, format),
      ].join(' · ')}
      trailing={
        <Switch
          label={`${name} available`}
          value={available}
          onChange={next =>
            save('updateOption', {available: next}, option).catch(error =>
              inform(`${name} was not changed`, messageOf(error)),
            )
          }
        />
      }
      onPress={() => navigation.navigate('OptionEditor', {id})}>
      <Row wrap gap="xs">
        {!available && (
          <StatusChip label="Sold out" icon="block" tone="muted" />
        )}
        {productIds.length === 0 && (
          <StatusChip
            label="On no product"
            icon="warning-amber"
            tone="warning"
          />
        )}
        {option.waiting && <WaitingChip />}
      </Row>
    </ListRow>
  );
}

export function OptionList({
  toolbar,
  ...menu
}: Menu & {toolbar: ReactNode}): ReactElement {
  const navigation = useAppNavigation();
  const options = useAll('listOptions');
  const add = {
    label: 'Add option',
    onPress: () => navigation.navigate('OptionEditor'),
  };
  return (
    <ListPage
      toolbar={toolbar}
      add={options.data?.length ? add : undefined}
      query={options}
      items={options.data}
      sectionOf={option => option.group}
      empty={{
        icon: 'tune',
        title: 'No options yet',
        message:
          'Let customers ask for oat milk or an extra shot, and each sale takes the right things from stock.',
        action: add,
      }}
      renderItem={option => <OptionRow option={option} menu={menu} />}
    />
  );
}
