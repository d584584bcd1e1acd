import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, textVariants, type ColorName, type TextVariant } from '../../lib/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...props }: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.text, textVariants[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
