import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, useColors, type Tone} from '../../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface Status {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusChip({label, icon, tone}: Status): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.chip, {backgroundColor: colors[`${tone}Soft`]}]}>
      <Icon name={icon} tone={tone} size={14} />
      <Text variant="caption" bold tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
});
