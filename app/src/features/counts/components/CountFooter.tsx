import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row, Text, useFormat} from '../../../components';
import {toneOfSign} from '../../../utils/theme';
import type {CountSheet} from '../countSheet';
import {progressOf} from '../entries';
import type {SheetRow} from '../rows';
import {useSettled} from '../useSettled';

interface Props {
  /** Those of the chosen area, or of the whole shop. */
  rows: readonly SheetRow[];
  sheet: CountSheet;
  /** The Finish button. */
  children: ReactNode;
}

/** The totals wait for the end of a number, which keeps them out of each key's frame. */
const SETTLE = 400;

export function CountFooter({rows, sheet, children}: Props): ReactElement {
  const format = useFormat();
  const {uncounted, variance} = progressOf(rows, useSettled(sheet, SETTLE));
  const counted = format.number(rows.length - uncounted.length);
  return (
    <Row wrap>
      <View style={styles.figures}>
        <Text variant="label" tone="muted">
          {`${counted} of ${format.number(rows.length)} counted`}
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
