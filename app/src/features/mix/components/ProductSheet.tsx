import type {SoldProduct} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  Button,
  Card,
  KeyValue,
  Notice,
  RowGroup,
  SectionHeading,
  Sheet,
  useFormat,
} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {riseText} from '../wording';
import {MixRow} from './MixRow';

interface Props {
  product: SoldProduct;
  onClose: () => void;
}

function Figures({product}: Pick<Props, 'product'>): ReactElement {
  const format = useFormat();
  const {qty, sales, tax, cost, margin, marginShare} = product;
  const share = marginShare === null ? '' : ` (${format.percent(marginShare)})`;
  return (
    <Card>
      <KeyValue label="Sold" value={format.number(qty)} />
      <KeyValue label="Sales" value={format.money(sales)} />
      {tax > 0 && <KeyValue label="Tax" value={format.money(-tax)} />}
      {margin !== null && (
        <>
          <KeyValue label="Ingredients" value={format.money(-cost)} />
          <KeyValue
            strong
            label="Margin"
            value={format.money(margin) + share}
            tone={margin < 0 ? 'negative' : 'text'}
          />
        </>
      )}
    </Card>
  );
}

export function ProductSheet({product, onClose}: Props): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const {productId, categoryId, cost, sizes, options, marginFall} = product;
  function open(screen: 'ProductEditor' | 'ItemDetail', id: string): void {
    onClose();
    navigation.navigate(screen, {id});
  }
  return (
    <Sheet
      title={product.name}
      onClose={onClose}
      footer={
        productId && categoryId ? (
          <Button
            variant="outline"
            label="Edit price or recipe"
            onPress={() => open('ProductEditor', productId)}
          />
        ) : undefined
      }>
      {marginFall && (
        <Notice
          tone="warning"
          message={`The margin was ${format.percent(marginFall.marginShareBefore)} in the period before. ${riseText(marginFall, format)}.`}
          action={{
            label: 'See prices',
            onPress: () => open('ItemDetail', marginFall.itemId),
          }}
        />
      )}
      {cost === 0 && (
        <Notice
          message={
            categoryId
              ? 'Its margin is not known: it was sold without a recipe, or its ingredients had no cost.'
              : 'These sales are not on the menu, so their cost is not known.'
          }
        />
      )}
      <Figures product={product} />
      {sizes.some(size => size.label) && (
        <>
          <SectionHeading title="Sizes" />
          <RowGroup>
            {sizes.map(size => (
              <MixRow
                key={size.label}
                name={size.label ?? 'No size'}
                figures={size}
              />
            ))}
          </RowGroup>
        </>
      )}
      {options.length > 0 && (
        <>
          <SectionHeading title="Options" />
          <RowGroup>
            {options.map(option => (
              <MixRow
                key={option.optionId}
                name={`With ${option.name}`}
                figures={option}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
