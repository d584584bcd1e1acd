import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../lib/theme';
import { useSharing } from '../../lib/useSharing';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function PixCodeBar({ pixCode }: { pixCode: string }): ReactElement {
  const { copyText, shareText } = useSharing();
  return (
    <View style={styles.bar}>
      <AppText variant="caption" color="muted" numberOfLines={1} aria-hidden style={styles.code}>
        {pixCode}
      </AppText>
      <Button
        variant="link"
        size="small"
        icon="copy"
        label="Copiar"
        accessibilityLabel="Copiar código Pix"
        onPress={() => copyText(pixCode, 'Código Pix copiado')}
      />
      <Touchable aria-label="Compartilhar código Pix" onPress={() => shareText(pixCode)} style={styles.shareButton}>
        <Icon name="share-2" size={17} color="accent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  code: { flex: 1 },
  shareButton: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
