import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../lib/theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A link or a figure at the end of the title's line. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactElement {
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {trailing}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    paddingHorizontal: 2,
  },
  content: { gap: spacing.md },
});
