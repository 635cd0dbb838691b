import {MaterialIcons} from '@react-native-vector-icons/material-icons';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, useColors, type TextTone, type Tone} from '../../utils/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  tone?: TextTone;
  size?: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({name, tone = 'muted', size = 24}: Props): ReactElement {
  const colors = useColors();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={{width: size, height: size, lineHeight: size}}
    />
  );
}

/** An icon on a soft round ground. */
export function IconBadge({
  name,
  tone = 'accent',
  size = 40,
}: Props & {tone?: Tone}): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.badge,
        {width: size, height: size, backgroundColor: colors[`${tone}Soft`]},
      ]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
