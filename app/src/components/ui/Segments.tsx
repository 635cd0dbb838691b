import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, size, space, themedStyles} from '../../utils/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
}

interface Props<T> {
  /** Names the group for assistive technology. */
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  disabled?: boolean;
}

/** Underlined tabs that switch what a screen shows. Each has the role "tab". */
export function UnderlinedTabs<T>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={selected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.option, styles.tab, selected && styles.selectedTab]}>
            <Text variant="label" bold tone={selected ? 'accent' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** One choice among a few, side by side. Each has the role "radio". */
export function Segments<T>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.option, selected && styles.selectedSegment]}>
            <Text variant="label" bold tone={selected ? 'onAccent' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  option: {
    flexGrow: 1,
    minHeight: size.target,
    minWidth: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  tabs: {flexDirection: 'row', flexWrap: 'wrap'},
  tab: {borderBottomWidth: 2, borderBottomColor: colors.divider},
  selectedTab: {borderBottomColor: colors.accent},
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.control + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedSegment: {
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
}));
