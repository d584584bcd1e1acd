import { formatMoney } from '@freguesia/domain/money';
import type { ReactElement } from 'react';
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
  return (
    <AppText variant={variant} numberOfLines={1} adjustsFontSizeToFit {...props} style={[styles.amount, style]}>
      {prefix + formatMoney(amountCents)}
    </AppText>
  );
}

const styles = StyleSheet.create({ amount: { fontVariant: ['tabular-nums'] } });
