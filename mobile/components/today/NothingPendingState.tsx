import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { routes } from '../../lib/routes';
import { spacing } from '../../lib/theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useSetupSteps } from './useSetupSteps';

/** While the setup checklist shows, its steps are the next action, and this state makes room for them. */
export function NothingPendingState(): ReactElement {
  const hasChecklist = useSetupSteps().length > 0;
  return (
    <View style={hasChecklist && styles.aboveChecklist}>
      <EmptyState
        icon="check"
        title="Nada pendente hoje"
        message="Aniversários, cobranças, reposições e pedidos vão aparecer aqui."
      >
        {!hasChecklist && (
          <Button icon="plus" label="Anotar uma venda" onPress={() => router.navigate(routes.newSale())} />
        )}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ aboveChecklist: { marginVertical: -spacing.md } });
