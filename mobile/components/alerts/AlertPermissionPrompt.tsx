import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlertPrompt } from '../../lib/alerts/useAlertPrompt';
import { spacing } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';

/** Gives the reason for the alerts before the system's permission dialog opens. */
export function AlertPermissionPrompt(): ReactElement | null {
  const { isVisible, requestPermission, dismissPrompt } = useAlertPrompt();
  if (!isVisible) return null;

  return (
    <Card>
      <View style={styles.reason}>
        <IconCircle icon="bell" tone="warning" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">Quer um aviso às 9h?</AppText>
          <AppText variant="caption" color="muted">
            Só nos dias com aniversário, parcela vencendo ou produto para repor.
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button size="small" label="Ativar avisos" onPress={requestPermission} />
        <Button size="small" variant="secondary" label="Agora não" onPress={dismissPrompt} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ reason: { flexDirection: 'row', gap: spacing.md }, texts: { flex: 1 } });
