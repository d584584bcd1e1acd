import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DISCARD_CHANGES_REQUEST } from '../../lib/forms/useLeaveGuard';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { useServices } from '../../lib/servicesContext';
import { colors, radii, spacing } from '../../lib/theme';
import { useAndroidBack } from '../../lib/useAndroidBack';
import { Touchable } from './Touchable';

export const SHEET_ANIMATION_MS = 220;

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const BACKDROP_OPACITY = 0.4;

interface SheetFrameProps {
  isFullHeight?: boolean;
  /** Asks before the backdrop or Android's back button discards the sheet, and turns dragging off. */
  hasChanges?: boolean;
  children: ReactNode;
}

/** The backdrop, the gestures and the back button of `Sheet` and `ListSheet`. */
export function SheetFrame({ isFullHeight, hasChanges, children }: SheetFrameProps): ReactElement {
  const { isClosing, closeSheet } = useCurrentSheet();
  const { device } = useServices();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) * BACKDROP_OPACITY }));

  async function dismissSheet(): Promise<void> {
    if (!hasChanges || (await device.requestConfirmation(DISCARD_CHANGES_REQUEST))) closeSheet();
  }

  useAndroidBack(isClosing ? undefined : dismissSheet);
  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  return (
    <>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Touchable aria-label="Voltar para a tela" onPress={dismissSheet} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is one accessibility element, labelled in English.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enablePanDownToClose={!hasChanges}
        keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.md}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isClosing ? undefined : closeSheet}
      >
        {children}
      </BottomSheet>
    </>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.text },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.buttonBorder,
  },
});
