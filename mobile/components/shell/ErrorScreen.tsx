import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../lib/theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Replaces the root layout after a render error, so it uses none of that layout's providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-triangle"
        tone="warning"
        title="Algo deu errado"
        message="O que você já salvou continua guardado."
      >
        <Button label="Tentar de novo" onPress={retry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.background },
});
