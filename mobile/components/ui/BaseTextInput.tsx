import { use, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { CurrentSheetContext } from '../../lib/overlays/sheetContext';
import { useServices } from '../../lib/servicesContext';
import { colors, MAX_FONT_SCALE, textVariants } from '../../lib/theme';

export type BaseTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A borderless input in the app's type. Inside a sheet, it keeps the sheet above the keyboard. */
export function BaseTextInput({ style, ...props }: BaseTextInputProps): ReactElement {
  const { SheetTextInput } = useServices();
  const Input = use(CurrentSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.subtle}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: textVariants.input.fontFamily,
    fontSize: textVariants.input.fontSize,
    color: colors.text,
    // The frame around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
