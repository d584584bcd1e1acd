import { sumBy } from '@freguesia/domain/arrays';
import { getInitials } from '@freguesia/domain/personName';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarColors, radii } from '../../lib/theme';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

interface AvatarProps {
  /** Chooses the color. */
  id: string;
  name: string;
  size?: number;
}

export function Avatar({ id, name, size = 40 }: AvatarProps): ReactElement {
  const initials = getInitials(name);
  if (!initials) return <IconCircle icon="user" size={size} />;

  const idHash = sumBy([...id], (character) => character.charCodeAt(0));
  const { foreground, background } = avatarColors[idHash % avatarColors.length] ?? avatarColors[0];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
      <AppText
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {initials}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
