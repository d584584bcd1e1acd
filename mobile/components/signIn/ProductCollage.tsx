import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../lib/theme';

const COLUMNS: { offset: number; images: number[] }[] = [
  {
    offset: 24,
    images: [require('../../assets/collage/floral-cologne.jpg'), require('../../assets/collage/shampoo.jpg')],
  },
  {
    offset: 0,
    images: [require('../../assets/collage/body-lotion.jpg'), require('../../assets/collage/red-lipstick.jpg')],
  },
  {
    offset: 36,
    images: [require('../../assets/collage/night-cream.jpg'), require('../../assets/collage/sunscreen.jpg')],
  },
];

/** On a shorter screen, a second row would push the form out of view. */
const MIN_TWO_ROW_SCREEN_HEIGHT = 780;

export function ProductCollage(): ReactElement {
  const rowCount = useWindowDimensions().height >= MIN_TWO_ROW_SCREEN_HEIGHT ? 2 : 1;
  return (
    <View aria-hidden style={styles.collage}>
      {COLUMNS.map(({ offset, images }) => (
        <View key={offset} style={[styles.column, { paddingTop: offset }]}>
          {images.slice(0, rowCount).map((image, index) => (
            <Image key={index} source={image} style={styles.tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
  tile: { width: '100%', aspectRatio: 0.82, borderRadius: radii.card },
});
