import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../utils/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

export function Column({gap = 'md', style, ...rest}: Props): ReactElement {
  return <View style={[{gap: space[gap]}, style]} {...rest} />;
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: Props & {wrap?: boolean; spread?: boolean}): ReactElement {
  return (
    <View
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        {gap: space[gap]},
        style,
      ]}
      {...rest}
    />
  );
}

/** Takes the room left in a row. */
export function Fill({style, ...rest}: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
  fill: {flex: 1, minWidth: 0},
});
