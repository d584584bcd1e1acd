import { SIGN_IN_CODE_LENGTH } from '@freguesia/domain/limits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fonts } from '../../lib/theme';
import { TextField, type TextFieldProps } from '../ui/TextField';

/** One ordinary field, so that paste and autofill work as they do everywhere else. */
export function CodeInput(props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'error'>): ReactElement {
  return (
    <TextField
      {...props}
      label={`Código de ${SIGN_IN_CODE_LENGTH} dígitos`}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      autoFocus
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 72, fontFamily: fonts.semibold, fontSize: 32, letterSpacing: 10, textAlign: 'center' },
});
