import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type TextTone, type Tone} from '../../utils/theme';
import {Icon, IconBadge, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  titleTone?: TextTone;
  subtitle?: string;
  value?: string;
  valueTone?: TextTone;
  valueNote?: string;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  /** A control of its own, outside the row's tap area. */
  trailing?: ReactNode;
  /** Goes under the subtitle: chips, a bar, a comment. */
  children?: ReactNode;
  onPress?: () => unknown;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  value,
  valueTone,
  valueNote,
  icon,
  iconTone,
  leading,
  trailing,
  children,
  onPress,
  accessibilityLabel,
}: Props): ReactElement {
  const content = (
    <>
      {icon ? <IconBadge name={icon} tone={iconTone} size={36} /> : leading}
      <View style={styles.main}>
        <Text bold tone={titleTone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value !== undefined && (
        <View style={styles.value}>
          <Text bold tone={valueTone} align="right">
            {value}
          </Text>
          {valueNote ? (
            <Text variant="caption" tone="muted" align="right">
              {valueNote}
            </Text>
          ) : null}
        </View>
      )}
      {onPress && value === undefined && !trailing && (
        <Icon name="chevron-right" />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  body: {
    flex: 1,
    minHeight: 56,
    // A figure too wide for its place moves under the title instead of breaking.
    flexWrap: 'wrap',
    alignContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  main: {flexGrow: 1, flexShrink: 1, flexBasis: 88, gap: 2},
  value: {maxWidth: '100%', marginLeft: 'auto', gap: 2},
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
  },
});
