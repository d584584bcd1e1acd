import { useState, type ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { spacing, textVariants } from '../../lib/theme';
import { AppText } from './AppText';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

/** The keypad and correction settings of each kind of content. */
const INPUT_PRESETS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { keyboardType: 'phone-pad', placeholder: '(11) 90000-0000' },
  email: { keyboardType: 'email-address', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  money: { keyboardType: 'decimal-pad', placeholder: '0,00', selectTextOnFocus: true },
  integer: { keyboardType: 'number-pad', selectTextOnFocus: true },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldFrameProps, BaseTextInputProps {
  kind?: keyof typeof INPUT_PRESETS;
  /** A unit after the text, such as "dias". */
  suffix?: string;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  containerStyle,
  kind = 'text',
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, containerStyle, isFocused }}>
      {kind === 'money' && (
        <AppText variant="input" color="muted" aria-hidden style={styles.unit}>
          R$
        </AppText>
      )}
      <BaseTextInput
        aria-label={label}
        {...INPUT_PRESETS[kind]}
        {...inputProps}
        style={[inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {suffix ? (
        <AppText variant="input" color="muted" style={styles.unit}>
          {suffix}
        </AppText>
      ) : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    maxHeight: 240,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: textVariants.input.lineHeight,
    textAlignVertical: 'top',
  },
  unit: { flexShrink: 0 },
});
