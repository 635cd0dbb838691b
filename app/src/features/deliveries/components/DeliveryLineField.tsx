import {
  briefQuoteText,
  notablePriceChange,
  type Purchase,
  type StockItem,
} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Icon,
  IconButton,
  MoneyField,
  Notice,
  Touchable,
  useFormat,
} from '../../../components';
import {separator} from '../../../utils/locale';
import {size} from '../../../utils/theme';
import {
  quotedMeasure,
  readLine,
  readQuantity,
  type LineValues,
} from '../form/lines';
import {FieldPair} from './FieldPair';
import {FoldedLine} from './FoldedLine';
import {LineQuantity} from './LineQuantity';

interface Props {
  values: LineValues;
  item: StockItem;
  /** What it cost last time. */
  last: Purchase | undefined;
  /** Whether it has a tick, as when an order is received. */
  ticks: boolean;
  chosen: boolean;
  showErrors: boolean;
  autoFocus: boolean;
  onToggle: () => void;
  onTick: () => void;
  onChange: (values: LineValues) => void;
  onRemove: () => void;
}

export function DeliveryLineField({
  values,
  item,
  last,
  ticks,
  chosen,
  showErrors,
  autoFocus,
  onToggle,
  onTick,
  onChange,
  onRemove,
}: Props): ReactElement {
  const format = useFormat();
  const {measure, awaited} = values;
  const read = readLine(values, format);
  const qty = readQuantity(values, format);
  const errors = showErrors && !awaited ? read.errors : {};
  const change =
    last && read.unitCost !== undefined
      ? notablePriceChange(read.unitCost, last.unitCost)
      : null;
  const changeText =
    change === null
      ? undefined
      : `${format.percent(Math.abs(change))} ${change > 0 ? 'more' : 'less'}`;
  const priceLabel = `Price per ${measure.name === 'pcs' ? 'piece' : measure.name}`;

  return (
    <FoldedLine
      name={item.name}
      detail={[
        qty.ok && format.quantityIn(qty.value, measure),
        read.unitCost !== undefined &&
          briefQuoteText(
            read.unitCost,
            measure.qty,
            format.currency,
            separator,
          ),
      ]
        .filter(Boolean)
        .join(' × ')}
      value={read.line && format.moneyText(read.line.total)}
      warning={changeText}
      // A line that cannot be saved yet does not hide what it lacks.
      open={chosen || (!read.line && !awaited)}
      onToggle={onToggle}
      leading={
        ticks && (
          <Touchable
            role="checkbox"
            aria-label={`${item.name} came`}
            aria-checked={!awaited}
            onPress={onTick}
            style={styles.tick}>
            <Icon
              name={awaited ? 'check-box-outline-blank' : 'check-box'}
              tone={awaited ? 'muted' : 'accent'}
            />
          </Touchable>
        )
      }
      action={
        <IconButton
          icon="delete-outline"
          label={`Remove ${item.name}`}
          onPress={onRemove}
        />
      }>
      <LineQuantity
        item={item}
        value={values}
        error={errors.qty}
        autoFocus={autoFocus}
        onChange={measured => onChange({...values, ...measured})}
      />
      <FieldPair>
        <MoneyField
          rate
          label={priceLabel}
          accessibilityLabel={`${priceLabel} of ${item.name}`}
          trailing={null}
          value={read.price}
          error={errors.price}
          onChange={text =>
            onChange({...values, typed: {field: 'price', text}})
          }
        />
        <MoneyField
          label="Line total"
          accessibilityLabel={`Line total of ${item.name}`}
          trailing={null}
          value={read.total}
          error={errors.total}
          onChange={text =>
            onChange({...values, typed: {field: 'total', text}})
          }
        />
      </FieldPair>
      {last && changeText ? (
        <Notice
          tone="warning"
          message={`${changeText} than last time: ${format.unitCost(last.unitCost, quotedMeasure(measure, item, format))} from ${last.supplier}`}
        />
      ) : null}
    </FoldedLine>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
