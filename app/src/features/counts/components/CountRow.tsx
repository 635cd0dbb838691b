import {awaitedParts, type MeasureSystem} from '@coffee/domain';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {Button, Notice, Row, Text, useFormat} from '../../../components';
import {radius, space, themedStyles} from '../../../utils/theme';
import type {CountSheet} from '../countSheet';
import {lineOf, tallyOf} from '../entries';
import {meaningQuestion, MEANINGS} from '../recount';
import {areasOf, isSplit, rowKey, rowName, type SheetRow} from '../rows';
import {slotsOf, textIn} from '../slots';
import type {Areas} from '../useAreas';
import {useSettled} from '../useSettled';
import {Outcome, Parts} from './Outcome';
import {SlotField, type SlotLabel} from './SlotField';

interface Props extends SheetRow {
  areas: Areas;
  sheet: CountSheet;
  disabled: boolean;
}

/** The difference follows a key by a few frames, so that the digit itself shows first. */
const AFTER_KEY = 60;

/** Listens to its own entry alone, so a key redraws one row's fields however long the list is. */
const CountInput = memo(function CountInput({
  sheet,
  disabled,
  slot,
  name,
  measure,
  size,
  invalid,
  system,
  ...row
}: Props &
  SlotLabel & {
    slot: string;
    invalid: boolean;
    system: MeasureSystem;
  }): ReactElement {
  const key = rowKey(row);
  const entry = useStore(sheet.entries, entries => entries[key]);
  const {texts} = tallyOf(row, entry, system);
  return (
    <SlotField
      {...{name, measure, size, disabled}}
      value={textIn(texts, slot)}
      aria-invalid={invalid}
      onChange={text => sheet.type(row, {...texts, [slot]: text})}
    />
  );
});

export const CountRow = memo(function CountRow(row: Props): ReactElement {
  const {item, areas, sheet, disabled} = row;
  const styles = useStyles();
  const format = useFormat();
  const {system} = format;
  const keys = areasOf(row).map(areaId => rowKey({...row, areaId}));
  const entries = useSettled(sheet, AFTER_KEY, keys);
  const {texts, counted, error, unsure} = tallyOf(
    row,
    entries[rowKey(row)],
    system,
  );
  const line = lineOf(row, entries);
  const expected = line?.countedAt ? line.expected : item.balance;
  const isOutdated = awaitedParts(line?.parts ?? []).some(
    part => part.found && part.areaId === row.areaId,
  );
  const name = rowName(row, areas);
  const inAll = isSplit(row) ? ' in all' : '';

  return (
    <View role="group" aria-label={name} style={styles.card}>
      <View style={styles.line}>
        <View style={item.packs.length > 0 ? styles.nameAbove : styles.name}>
          <Text bold>{item.name}</Text>
          <Text variant="label" tone="muted">
            {`Expected ${format.quantity(expected, item, line?.counted ?? 0)}${inAll}`}
          </Text>
        </View>
        {slotsOf(item, texts, system).map(
          ({slot, name: measure, qty, isPack}, index) => (
            <CountInput
              // The loose field keeps the focus when its measure changes.
              key={index}
              {...row}
              {...{slot, name, measure, system}}
              size={isPack ? format.exactQuantity(qty, item.unit) : undefined}
              invalid={!!error}
            />
          ),
        )}
      </View>
      {line && <Parts {...{line, item, areas}} />}
      <Outcome {...{line, item, error}} inAll={isSplit(row)} />
      {unsure && counted !== null ? (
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
                {...{label, disabled}}
                style={styles.answer}
                onPress={() => sheet.settle(row, value)}
              />
            ))}
          </Row>
        </>
      ) : (
        isOutdated && (
          <Button
            variant="outline"
            label="I counted again: no change"
            disabled={disabled}
            onPress={() => sheet.renew(row)}
          />
        )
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
  answer: {flexGrow: 1, maxWidth: '100%'},
}));
