import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column, Icon, Row, Text, Touchable} from '../../../components';
import {size, space} from '../../../utils/theme';

interface Props {
  name: string;
  /** "2 blocks × 2.54" */
  detail?: string;
  value?: string;
  /** A word on something to look at, shown while the row is closed. */
  warning?: string;
  leading?: ReactNode;
  /** Takes the place of the figures while the row is open. */
  action?: ReactNode;
  open: boolean;
  onToggle: () => void;
  /** The fields. */
  children: ReactNode;
}

/** One line of an invoice in one row, which opens into its fields. */
export function FoldedLine({
  name,
  detail,
  value,
  warning,
  leading,
  action,
  open,
  onToggle,
  children,
}: Props): ReactElement {
  const figures = open ? [] : [detail, value, warning];
  return (
    <View role="group" aria-label={name}>
      <View style={styles.heading}>
        {leading}
        <Touchable
          aria-label={[name, ...figures].filter(Boolean).join(' · ')}
          aria-expanded={open}
          onPress={onToggle}
          style={[styles.row, !leading && styles.inset]}>
          <Row wrap style={styles.words}>
            <Text bold>{name}</Text>
            {!open && detail ? (
              <Text variant="label" tone="muted">
                {detail}
              </Text>
            ) : null}
            {!open && warning ? (
              <Text variant="label" tone="warning">
                {warning}
              </Text>
            ) : null}
          </Row>
          {!open && value ? <Text bold>{value}</Text> : null}
          <Icon name={open ? 'expand-less' : 'expand-more'} size={20} />
        </Touchable>
        {open && action}
      </View>
      {open && (
        <Column gap="sm" style={styles.fields}>
          {children}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center'},
  row: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingRight: space.sm,
  },
  inset: {paddingLeft: space.lg},
  words: {flex: 1, minWidth: 0, rowGap: 0, alignItems: 'baseline'},
  fields: {paddingHorizontal: space.lg, paddingBottom: space.lg},
});
