import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSpentTap} from '../../utils/doubleTap';
import {size} from '../../utils/theme';

/** An unseen patch over the place just tapped, which takes the second half of a double tap. */
export function TapShield(): ReactElement | null {
  const tap = useSpentTap(state => state.tap);
  if (!tap) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.shield, {left: tap.x, top: tap.y}]}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    margin: -size.target / 2,
    userSelect: 'none',
  },
});
