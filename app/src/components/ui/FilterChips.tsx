import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, size, space, themedStyles} from '../../utils/theme';
import {Icon} from './Icon';
import type {Option} from './Segments';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => unknown;
  role?: 'checkbox' | 'radio';
  /** Makes it a button, named "menu: label", that opens a list of choices. */
  menu?: string;
}

/** A filter that is on or off. It has the role "checkbox". */
export function FilterChip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  menu,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={menu ? 'button' : role}
      aria-checked={menu ? undefined : selected}
      aria-label={menu ? `${menu}: ${label}` : label}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {selected && !menu && <Icon name="check" tone="accent" size={16} />}
        <Text
          variant="label"
          bold={selected}
          tone={selected ? 'accent' : 'text'}
          numberOfLines={1}>
          {label}
        </Text>
        {menu && (
          <Icon
            name="expand-more"
            tone={selected ? 'accent' : 'muted'}
            size={18}
          />
        )}
      </View>
    </Touchable>
  );
}

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** One choice among several chips, which wrap. Each has the role "radio". */
export function FilterChips<T>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <FilterChip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSoft},
}));
