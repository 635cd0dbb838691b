import {changesBy, itemsUsedBy} from '@coffee/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {Text, useFormat} from '../../../components';
import {nameList} from '../../stock';
import {readableLines} from '../form/fields';
import type {OptionControl} from '../form/optionValues';
import type {Menu} from '../useMenu';
import {optionCostText} from '../wording';

interface Props {
  control: OptionControl;
  menu: Menu;
}

const MOST_NAMED = 3;

/** What the option as typed costs, and where it would change nothing. */
export function OptionEffect({control, menu}: Props): ReactElement | null {
  const format = useFormat();
  const [add, replace, productIds] = useWatch({
    control,
    name: ['add', 'replace', 'productIds'],
  });
  const option = {
    add: readableLines(add, format),
    replace: replace.filter(line => line.withItemId !== ''),
    productIds,
  };
  if (itemsUsedBy(option).length === 0) return null;
  const unchanged = menu.products
    .filter(({id}) => productIds.includes(id))
    .filter(product => changesBy(option, product).length === 0)
    .map(({name}) => name);
  return (
    <>
      <Text bold>{optionCostText(option, menu, format)}</Text>
      {unchanged.length > 0 && (
        <Text variant="caption" tone="warning">
          It changes no ingredient of {nameList(unchanged, MOST_NAMED)}.
        </Text>
      )}
    </>
  );
}
