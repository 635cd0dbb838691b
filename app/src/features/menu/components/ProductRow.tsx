import type {Product} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  ListRow,
  StatusChip,
  Switch,
  useFormat,
  WaitingChip,
} from '../../../components';
import {useSave, type Marked} from '../../../store';
import {inform} from '../../../utils/dialog';
import {messageOf} from '../../../utils/errors';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {Photo} from '../../photos';
import {moneyRange} from '../wording';

export function ProductRow({
  product,
}: {
  product: Marked<Product>;
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const save = useSave();
  const {id, name, price, sizes, available} = product;
  const sizePrices = sizes.map(size => size.price);
  return (
    <ListRow
      title={name}
      titleTone={available ? 'text' : 'muted'}
      subtitle={
        sizes.length > 0
          ? `${moneyRange(sizePrices, format)} · ${plural(sizes.length, 'size')}`
          : format.money(price)
      }
      leading={
        <Photo
          isPublic
          photoUrl={product.photoUrl}
          height={52}
          icon="local-cafe"
        />
      }
      trailing={
        <Switch
          label={`${name} available`}
          value={available}
          onChange={next =>
            save('updateProduct', {available: next}, product).catch(error =>
              inform(`${name} was not changed`, messageOf(error)),
            )
          }
        />
      }
      onPress={() => navigation.navigate('ProductEditor', {id})}>
      {!available && (
        <StatusChip label="Hidden" icon="visibility-off" tone="muted" />
      )}
      {product.waiting && <WaitingChip />}
    </ListRow>
  );
}
