import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones, type Tone } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

export interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: PressHandler };
}

export function Notice({ icon, message, tone = 'neutral', action }: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant={tone === 'neutral' ? 'caption' : 'label'} color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="smallButton" color={tone === 'neutral' ? 'accent' : foreground} align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, borderRadius: radii.input },
  message: { flex: 1, paddingVertical: 11 },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    marginLeft: spacing.xs,
  },
});
