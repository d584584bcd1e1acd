import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../lib/theme';
import { BaseTextInput } from './BaseTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Icon name="search" size={19} color="subtle" />
      <BaseTextInput
        {...props}
        role="searchbox"
        aria-label={`Buscar: ${props.placeholder}`}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {props.value !== '' && (
        <IconButton icon="x" label="Limpar busca" color="subtle" onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
