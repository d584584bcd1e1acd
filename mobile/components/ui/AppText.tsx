import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, textVariants, type ColorName, type TextVariant } from '../../lib/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** "400 ml" in a product name must wrap as one word. */
const QUANTITY_UNIT_PATTERN = /(\d) (ml|g|kg|L)(?= |$)/g;

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.text, textVariants[variant], { color: colors[color], textAlign: align }, style]}
    >
      {typeof children === 'string' ? children.replace(QUANTITY_UNIT_PATTERN, '$1\u00a0$2') : children}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
