import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../lib/theme';
import { Icon } from './Icon';

interface ProductPhotoProps {
  url: string | null | undefined;
  /** A thumbnail's side. Without it, the photo is a square as wide as its parent. */
  size?: number;
}

/** Shows a placeholder when the photo is missing or fails to load. The product's name is always beside it. */
export function ProductPhoto({ url, size }: ProductPhotoProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, size ? { width: size, height: size } : styles.fullWidth]}>
      {url && url !== failedUrl ? (
        <Image
          source={url}
          recyclingKey={url}
          contentFit="contain"
          onError={() => setFailedUrl(url)}
          style={[StyleSheet.absoluteFill, styles.image]}
        />
      ) : (
        <Icon name="package" size={size ? Math.round(size * 0.42) : 40} color="inputBorder" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.inset,
  },
  // Pads a photo that is not square with white, the background of most catalog photos.
  image: { backgroundColor: colors.card },
  fullWidth: { width: '100%', aspectRatio: 1, borderRadius: radii.card },
});
