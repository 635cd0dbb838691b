import {
  addQuantities,
  settledBy,
  type CountLine,
  type Count,
  type StockItem,
} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  FormSheet,
  KeyValue,
  Notice,
  NumberField,
  Row,
  Text,
  useFormat,
} from '../../../components';
import {useSave} from '../../../store';
import {toast} from '../../../utils/toast';
import {whyBalanceStays} from '../../stock';
import {entryFor, slotsOf, tallyOf, textIn} from '../entries';
import type {Moment} from '../recount';
import {Outcome} from './Outcome';

/** A line of a finished count, as it was when the owner chose to correct it. */
export interface Correction {
  count: Count;
  line: CountLine;
  item: StockItem;
  moment: Moment;
}

export function CorrectionSheet({
  count,
  line,
  item,
  moment,
  onClose,
}: Correction & {onClose: () => void}): ReactElement {
  const format = useFormat();
  const save = useSave();
  const [texts, setTexts] = useState(tallyOf(item, line, undefined).texts);
  const tally = entryFor(item, texts, moment);
  const {counted, expected, error} = tally;
  const {name, unit} = item;
  const changed = counted !== line.counted;
  const settler = settledBy(item, Date.parse(moment.countedAt));
  const balance = addQuantities(
    item.balance,
    counted ?? expected,
    -(line.counted ?? expected),
  );

  async function correct(): Promise<void> {
    if (error) return;
    if (changed) {
      await save('correctCount', {lines: [{itemId: item.id, counted}]}, count);
      toast(`Count of ${name} corrected`);
    }
    onClose();
  }

  return (
    <FormSheet
      title={`Correct ${name}`}
      dirty={changed || !!error}
      onSave={correct}
      onClose={onClose}>
      <Text variant="label" tone="muted">
        What was on the shelf at the count ({format.dayTime(moment.countedAt)}
        ). The books expected {format.quantity(expected, unit)}.
      </Text>
      <Row wrap>
        {slotsOf(item).map(({slot, name: measure}) => (
          <NumberField
            key={slot}
            hideLabel
            label={`${name}, ${measure}`}
            trailing={measure}
            value={textIn(texts, slot)}
            aria-invalid={!!error}
            onChange={text => setTexts({...texts, [slot]: text})}
            style={styles.input}
          />
        ))}
      </Row>
      <Outcome {...{tally, unit}} />
      {settler ? (
        <Notice message={whyBalanceStays(settler, [item])} />
      ) : (
        <KeyValue
          label="New balance"
          value={error ? '—' : format.quantity(balance, unit)}
        />
      )}
      {counted !== null && line.counted !== null && (
        <Button
          variant="plain"
          label="Mark as not counted"
          onPress={() => setTexts({})}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({input: {flexGrow: 1, flexBasis: 124}});
