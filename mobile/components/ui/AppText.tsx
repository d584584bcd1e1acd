import { insertNonBreakingSpaces } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, textVariants, type ColorName, type TextVariant } from '../../lib/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const isSerif = textVariants[variant].fontFamily === fonts.serif;
  return (
    <Text
      // Unlike `View`, `Text` ignores `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.text,
        textVariants[variant],
        isSerif && styles.serif,
        { color: colors[color], textAlign: align },
        style,
      ]}
    >
      {typeof children === 'string' ? insertNonBreakingSpaces(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  // The serif's accented capitals rise above its line box, and a phone clips text at the padding's edge.
  serif: { paddingTop: 2, marginTop: -2 },
});
