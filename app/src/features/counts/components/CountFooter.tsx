import type {CountLine, StockItem} from '@coffee/domain';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row, Text, useFormat} from '../../../components';
import {toneOfSign} from '../../../utils/theme';
import type {CountSheet} from '../countSheet';
import {progressOf, type Entries} from '../entries';

interface Props {
  items: readonly StockItem[];
  lines: ReadonlyMap<string, CountLine>;
  sheet: CountSheet;
  /** The Finish button. */
  children: ReactNode;
}

/** The totals wait for the end of a number, which keeps them out of each key's frame. */
const SETTLE = 400;

function useSettledEntries({entries}: CountSheet): Entries {
  const [settled, setSettled] = useState(entries.getState);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = entries.subscribe(state => {
      clearTimeout(timer);
      timer = setTimeout(setSettled, SETTLE, state);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [entries]);
  return settled;
}

export function CountFooter({
  items,
  lines,
  sheet,
  children,
}: Props): ReactElement {
  const format = useFormat();
  const {uncounted, variance} = progressOf(
    items,
    lines,
    useSettledEntries(sheet),
  );
  const counted = format.number(items.length - uncounted.length);
  return (
    <Row wrap>
      <View style={styles.figures}>
        <Text variant="label" tone="muted">
          {`${counted} of ${format.number(items.length)} counted`}
        </Text>
        <Text bold tone={toneOfSign(variance)}>
          {`Variance ${format.signedMoney(variance)}`}
        </Text>
      </View>
      <View style={styles.action}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: {flexGrow: 2, maxWidth: '100%'},
  action: {flexGrow: 1},
});
