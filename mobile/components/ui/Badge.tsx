import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, tones, type Tone } from '../../lib/theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', style }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: colors[tones[tone].background] }, style]}>
      <AppText variant="badge" color={tones[tone].foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.pill } });
