import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../lib/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** The empty, no-results, error, offline and permission-denied states. */
export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={[styles.halo, { backgroundColor: `${colors[tones[tone].background]}80` }]}>
        <IconCircle icon={icon} tone={tone} size={64} />
      </View>
      <AppText variant="smallTitle" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="muted" align="center" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function NoResultsState({ children }: { children?: ReactNode }): ReactElement {
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title="Nada encontrado"
      message="Confira o que você digitou ou busque de outro jeito."
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xl },
  halo: { padding: 10, marginBottom: spacing.sm, borderRadius: radii.pill },
  message: { maxWidth: 300 },
  actions: { gap: spacing.sm, minWidth: 220, maxWidth: '100%', marginTop: spacing.lg },
});
