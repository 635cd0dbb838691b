import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {size, type TextTone} from '../../utils/theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  tone = 'muted',
}: IconAction & {tone?: TextTone}): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
