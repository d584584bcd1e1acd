import { Children, createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme';

export const IsInButtonRowContext = createContext(false);

/** Stretches its buttons across one line, and wraps them on a narrow screen or with large text. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <IsInButtonRowContext value>
      <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </View>
    </IsInButtonRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
