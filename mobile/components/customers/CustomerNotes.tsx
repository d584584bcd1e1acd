import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const COLLAPSED_LINE_COUNT = 4;

/** Long notes are cut until tapped, so that the history stays within reach. */
export function CustomerNotes({ notes }: { notes: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.notes}>
      <Icon name="edit-3" size={17} color="muted" />
      <AppText variant="caption" color="muted" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {notes}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notes: {
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
});
