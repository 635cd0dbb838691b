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

function Choices<T>({
  label,
  options,
  value,
  onChange,
  disabled,
  tabs,
}: Props<T> & {tabs: boolean}): ReactElement {
  const styles = useStyles();
  const look = tabs
    ? ({
        group: 'tablist',
        role: 'tab',
        state: 'aria-selected',
        tone: 'accent',
        frame: styles.tabs,
        chosen: styles.selectedTab,
      } as const)
    : ({
        group: 'radiogroup',
        role: 'radio',
        state: 'aria-checked',
        tone: 'onAccent',
        frame: styles.segments,
        chosen: styles.selectedSegment,
      } as const);
  return (
    <View role={look.group} aria-label={label} style={look.frame}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={look.role}
            {...{[look.state]: selected}}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              tabs && styles.tab,
              selected && look.chosen,
            ]}>
            <Text variant="label" bold tone={selected ? look.tone : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Underlined tabs that switch what a screen shows. Each has the role "tab". */
export function UnderlinedTabs<T>(props: Props<T>): ReactElement {
  return <Choices tabs {...props} />;
}

/** One choice among a few, side by side. Each has the role "radio". */
export function Segments<T>(props: Props<T>): ReactElement {
  return <Choices tabs={false} {...props} />;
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
