import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Row} from '../../../components';

/** Fields side by side, or one under the other where each would get less than `narrowest`. */
export function FieldPair({
  narrowest = 104,
  children,
}: {
  narrowest?: number;
  children: ReactNode;
}): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <Row wrap gap="md" style={styles.pair}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.half, {flexBasis: narrowest * fontScale}]}>
              {child}
            </View>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: {alignItems: 'flex-start'},
  half: {flexGrow: 1, minWidth: 0},
});
