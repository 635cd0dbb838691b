import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useId, type ReactElement} from 'react';
import {radius, size, space, themedStyles} from '../../utils/theme';
import {useToast} from '../../utils/toast';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export interface AddAction {
  label: string;
  onPress: () => unknown;
}

/** The round button that floats over a list. Pages place it: pass them `add`. */
export function AddButton({
  label,
  onPress,
  bottom,
}: AddAction & {bottom: number}): ReactElement {
  const styles = useStyles();
  const id = useId();
  useFocusEffect(
    useCallback(() => {
      useToast.setState({above: id});
      return () =>
        useToast.setState(({above}) =>
          above === id ? {above: undefined} : {},
        );
    }, [id]),
  );
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, {bottom}]}>
      <Icon name="add" tone="onAccent" size={28} />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    position: 'absolute',
    right: space.lg,
    width: size.addButton,
    height: size.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.strongShadow}`,
  },
}));
