import {changesBy, itemsUsedBy} from '@coffee/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {KeyValue, Text, useFormat} from '../../../components';
import {nameList} from '../../stock';
import {readableLines} from '../form/fields';
import type {OptionControl} from '../form/optionValues';
import type {Menu} from '../useMenu';
import {optionCostWords} from '../wording';

interface Props {
  control: OptionControl;
  menu: Menu;
}

const MOST_NAMED = 3;
const namesOf = (records: {name: string}[]): string =>
  nameList(
    records.map(({name}) => name),
    MOST_NAMED,
  );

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
  const used = itemsUsedBy(option);
  if (used.length === 0) return null;
  const {verb, amount} = optionCostWords(option, menu, format);
  const uncosted = menu.items.filter(
    item => used.includes(item.id) && item.avgCost === 0,
  );
  const unchanged = menu.products.filter(
    product =>
      productIds.includes(product.id) &&
      changesBy(option, product).length === 0,
  );
  return (
    <>
      <KeyValue strong label={`Each one ${verb} you`} value={amount} />
      {uncosted.length > 0 && (
        <Text variant="caption" tone="warning">
          No cost yet for {namesOf(uncosted)}, so this figure leaves that out.
        </Text>
      )}
      {unchanged.length > 0 && (
        <Text variant="caption" tone="warning">
          It changes no ingredient of {namesOf(unchanged)}.
        </Text>
      )}
    </>
  );
}
