import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, useColors, type Tone} from '../../utils/theme';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
  message: string;
  tone?: Tone;
  action?: {label: string; onPress: () => unknown; busy?: boolean};
}

const icons: Record<Tone, IconName> = {
  muted: 'info-outline',
  accent: 'info-outline',
  positive: 'check-circle',
  warning: 'warning-amber',
  negative: 'error-outline',
};

/** A hint, warning or error in place. A negative one is announced as an alert. */
export function Notice({
  message,
  tone = 'accent',
  action,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.notice, {backgroundColor: colors[`${tone}Soft`]}]}>
      <View style={styles.message}>
        <Icon name={icons[tone]} tone={tone} size={20} />
        <Text
          variant="label"
          role={tone === 'negative' ? 'alert' : undefined}
          aria-live="polite">
          {message}
        </Text>
      </View>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
});
