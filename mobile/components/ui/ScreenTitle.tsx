import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme';
import { AppText } from './AppText';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  variant?: 'title' | 'smallTitle';
}

/** The one serif title of a screen or sheet. */
export function ScreenTitle({ title, subtitle, action, variant = 'title' }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant={variant} role="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
