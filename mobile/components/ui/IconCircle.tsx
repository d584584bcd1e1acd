import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '../../lib/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Gives it a thumbnail's corners, to sit in a list of photos. */
  isSquare?: boolean;
}

export function IconCircle({ icon, tone = 'neutral', size = 40, isSquare }: IconCircleProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.circle,
        isSquare && styles.square,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} color={tone === 'neutral' ? 'text' : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  square: { borderRadius: radii.thumbnail },
});
