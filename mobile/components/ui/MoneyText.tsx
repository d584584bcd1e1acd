import { formatMoney } from '@freguesia/domain/money';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

interface MoneyTextProps extends Omit<AppTextProps, 'children'> {
  amountCents: number;
  prefix?: string;
}

/** An amount in tabular figures, on one line. It shrinks to fit instead of losing digits. */
export function MoneyText({
  amountCents,
  prefix = '',
  variant = 'bodyStrong',
  style,
  ...props
}: MoneyTextProps): ReactElement {
  const text = prefix + formatMoney(amountCents);
  // `adjustsFontSizeToFit` also shrinks some texts that fit, so it is set only after the text has wrapped.
  const [wrappedText, setWrappedText] = useState<string | null>(null);
  const isTooWide = wrappedText === text;

  return (
    <AppText
      variant={variant}
      numberOfLines={isTooWide ? 1 : undefined}
      adjustsFontSizeToFit={isTooWide}
      onTextLayout={({ nativeEvent }) => {
        if (nativeEvent.lines.length > 1) setWrappedText(text);
      }}
      {...props}
      style={[styles.amount, isTooWide && styles.shrinking, style]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
  // When layout rounds the box below a fixed `lineHeight`, no font size fits and the text shrinks to 4 points.
  shrinking: { lineHeight: undefined },
});
