import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../lib/theme';
import { AppText } from './AppText';
import { IsInButtonRowContext } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

const LABEL_COLORS = {
  primary: 'inverse',
  secondary: 'text',
  soft: 'accent',
  danger: 'danger',
  link: 'accent',
  mutedLink: 'muted',
} as const satisfies Record<string, ColorName>;

const LABEL_VARIANTS = { large: 'button', medium: 'bodyStrong', small: 'smallButton' } as const;

export interface ButtonProps {
  label: string;
  /** A returned promise shows a spinner until it settles. */
  onPress: PressHandler;
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  /** For screen readers, when `label` alone is ambiguous: "Cobrar Carla". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  disabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  const isSmall = size === 'small';
  const isInButtonRow = useContext(IsInButtonRowContext);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      hitSlop={isSmall ? spacing.xs : 0}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, styles[size], isInButtonRow && styles.stretched, styles[variant], style]}
    >
      {(isPending) => (
        <>
          {isBusy || isPending ? (
            <ActivityIndicator color={colors[color]} />
          ) : (
            icon && <Icon name={icon} size={isSmall ? 15 : 18} color={color} />
          )}
          <AppText variant={LABEL_VARIANTS[size]} color={color} align="center">
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { minHeight: sizes.button, paddingHorizontal: 20 },
  medium: { minHeight: 46, paddingHorizontal: spacing.md, gap: 6 },
  small: { minHeight: 36, paddingHorizontal: 14, gap: 6 },
  // The row stretches the button, so a small padding only delays wrapping.
  stretched: { paddingHorizontal: 10 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.buttonBorder },
  soft: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: colors.dangerSoft },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  mutedLink: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
});
