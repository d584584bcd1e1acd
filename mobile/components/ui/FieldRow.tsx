import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme';
import { useTextScale } from '../../lib/useTextScale';

const MIN_FIELD_WIDTH = 136;

/** Two fields side by side, or one above the other when large text leaves no room. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const cellStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useTextScale() };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });
