import {
  measuresOf,
  notablePriceChange,
  sameMeasure,
  type Purchase,
  type StockItem,
} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  Card,
  Fill,
  IconButton,
  MoneyField,
  Notice,
  PickerField,
  QuantityField,
  Row,
  Text,
  useFormat,
} from '../../../components';
import {space} from '../../../utils/theme';
import {quotedMeasure, readLine, type LineValues} from '../form/lines';

interface Props {
  values: LineValues;
  item: StockItem;
  /** What it cost last time. */
  last: Purchase | undefined;
  showErrors: boolean;
  autoFocus: boolean;
  onChange: (values: LineValues) => void;
  onRemove: () => void;
}

const NARROWEST_FIELD = 104;

export function LineCard({
  values,
  item,
  last,
  showErrors,
  autoFocus,
  onChange,
  onRemove,
}: Props): ReactElement {
  const format = useFormat();
  const {fontScale} = useWindowDimensions();
  const half = [styles.half, {flexBasis: NARROWEST_FIELD * fontScale}];
  const {measure} = values;
  const read = readLine(values, format);
  const errors = showErrors ? read.errors : {};
  const own = measuresOf(item);
  const measures = own.some(one => sameMeasure(one, measure))
    ? own
    : [measure, ...own];
  const change =
    last && read.unitCost !== undefined
      ? notablePriceChange(read.unitCost, last.unitCost)
      : null;
  const lastPrice =
    last && format.unitCost(last.unitCost, quotedMeasure(measure, item));
  const priceLabel = `Price per ${measure.name === 'pcs' ? 'piece' : measure.name}`;

  return (
    <Card accessibilityLabel={item.name} style={styles.card}>
      <Row style={styles.heading}>
        <Fill>
          <Text bold>{item.name}</Text>
        </Fill>
        <IconButton
          icon="close"
          label={`Remove ${item.name}`}
          onPress={onRemove}
        />
      </Row>
      <Row wrap gap="md" style={styles.fields}>
        <QuantityField
          label="Quantity"
          accessibilityLabel={`Quantity of ${item.name}`}
          unit={item.unit}
          measure={measure}
          trailing={null}
          autoFocus={autoFocus}
          style={half}
          value={values.qty}
          error={errors.qty}
          onChange={qty => onChange({...values, qty})}
        />
        <PickerField
          label="Unit"
          accessibilityLabel={`Unit of ${item.name}`}
          style={half}
          options={measures.map((one, index) => ({
            value: index,
            label: one.name,
            detail:
              one.name === item.unit
                ? undefined
                : format.quantity(one.qty, item.unit),
          }))}
          value={measures.findIndex(one => sameMeasure(one, measure))}
          onChange={index =>
            onChange({...values, measure: measures[index] ?? measure})
          }
        />
      </Row>
      <Row wrap gap="md" style={styles.fields}>
        <MoneyField
          rate
          label={priceLabel}
          accessibilityLabel={`${priceLabel} of ${item.name}`}
          trailing={null}
          style={half}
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
          style={half}
          value={read.total}
          error={errors.total}
          onChange={text =>
            onChange({...values, typed: {field: 'total', text}})
          }
        />
      </Row>
      {last && change !== null && (
        <Notice
          tone="warning"
          message={`${format.number(Math.abs(change), {style: 'percent', maximumFractionDigits: 1})} ${change > 0 ? 'more' : 'less'} than last time: ${lastPrice} from ${last.supplier}`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: space.xs},
  heading: {marginRight: -space.md, marginBottom: -space.xs},
  fields: {alignItems: 'flex-start'},
  half: {flexGrow: 1, minWidth: 0},
});
