import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {fontSize, useColors, type TextTone} from '../../utils/theme';

interface Props extends TextProps {
  variant?: keyof typeof fontSize;
  tone?: TextTone;
  bold?: boolean;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'text',
  bold,
  align,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles.base,
        styles[variant],
        bold && styles.bold,
        align && styles[align],
        {color: colors[tone]},
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  base: {fontVariant: ['tabular-nums'], flexShrink: 1},
  figure: {fontSize: fontSize.figure, fontWeight: '700'},
  title: {fontSize: fontSize.title, fontWeight: '700'},
  body: {fontSize: fontSize.body},
  label: {fontSize: fontSize.label},
  caption: {fontSize: fontSize.caption},
  bold: {fontWeight: '600'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
