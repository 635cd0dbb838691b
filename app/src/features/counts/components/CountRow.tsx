import {type CountLine, type StockItem} from '@coffee/domain';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {
  Button,
  Notice,
  NumberField,
  Row,
  Text,
  useFormat,
} from '../../../components';
import {radius, space, themedStyles} from '../../../utils/theme';
import type {CountSheet} from '../countSheet';
import {slotsOf, tallyOf, textIn} from '../entries';
import {meaningQuestion, MEANINGS} from '../recount';
import {useSettled} from '../useSettled';
import {Outcome} from './Outcome';

interface Props {
  item: StockItem;
  line: CountLine | undefined;
  sheet: CountSheet;
  disabled: boolean;
}

/** The difference follows a key by a few frames, so that the digit itself shows first. */
const AFTER_KEY = 60;

/** Listens to its own entry alone, so a key redraws one row's fields however long the list is. */
const CountInput = memo(function CountInput({
  item,
  line,
  sheet,
  disabled,
  slot,
  measure,
  invalid,
}: Props & {slot: string; measure: string; invalid: boolean}): ReactElement {
  const styles = useStyles();
  const entry = useStore(sheet.entries, entries => entries[item.id]);
  const {texts} = tallyOf(item, line, entry);
  return (
    <NumberField
      hideLabel
      label={`${item.name}, ${measure}`}
      trailing={measure}
      value={textIn(texts, slot)}
      disabled={disabled}
      aria-invalid={invalid}
      onChange={text => sheet.type(item, {...texts, [slot]: text})}
      style={styles.input}
    />
  );
});

export const CountRow = memo(function CountRow(props: Props): ReactElement {
  const {item, line, sheet} = props;
  const styles = useStyles();
  const format = useFormat();
  const entry = useSettled(sheet, AFTER_KEY, item.id)[item.id];
  const tally = tallyOf(item, line, entry);
  const {counted, expected, error, unsure} = tally;
  const {name, unit, packs} = item;

  return (
    <View role="group" aria-label={name} style={styles.card}>
      <View style={styles.line}>
        <View style={packs.length > 0 ? styles.nameAbove : styles.name}>
          <Text bold>{name}</Text>
          <Text variant="label" tone="muted">
            {`Expected ${format.quantity(expected, unit)}`}
          </Text>
        </View>
        {slotsOf(item).map(({slot, name: measure}) => (
          <CountInput
            key={slot}
            {...props}
            {...{slot, measure}}
            invalid={!!error}
          />
        ))}
      </View>
      <Outcome {...{tally, unit}} />
      {unsure && counted !== null && (
        <>
          <Notice
            tone="warning"
            message={meaningQuestion(item, unsure, format)}
          />
          <Row wrap>
            {MEANINGS.map(({label, value}) => (
              <Button
                key={value}
                variant="outline"
                label={label}
                disabled={props.disabled}
                style={styles.answer}
                onPress={() => sheet.settle(item, value)}
              />
            ))}
          </Row>
        </>
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  card: {
    marginBottom: space.sm,
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  name: {flexGrow: 100, maxWidth: '100%'},
  nameAbove: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  input: {flexGrow: 1, flexBasis: 124},
  answer: {flexGrow: 1, maxWidth: '100%'},
}));
