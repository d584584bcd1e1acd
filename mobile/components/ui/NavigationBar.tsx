import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { navigateBack } from '../../lib/navigateBack';
import { sizes, spacing } from '../../lib/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface NavigationBarProps {
  title?: string;
  /** Shows a close icon instead of the back arrow, for a form that slides up. */
  isModal?: boolean;
  /** Null hides the button. */
  onBack?: (() => void) | null;
  /** Icon buttons, or a link button. */
  trailing?: ReactNode;
}

export function NavigationBar({ title, isModal, onBack = navigateBack, trailing }: NavigationBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>
        {onBack && (
          <IconButton icon={isModal ? 'x' : 'chevron-left'} label={isModal ? 'Fechar' : 'Voltar'} onPress={onBack} />
        )}
      </View>
      {title ? (
        <AppText variant="button" align="center" role="heading" numberOfLines={1}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 48,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  // Evens out the bar's paddings, so that the title is centered.
  leading: { minWidth: sizes.touchTarget, marginRight: spacing.sm },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
  },
});
