import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set, Android's back button calls it instead of leaving the screen. */
export function useAndroidBack(onBack: (() => unknown) | undefined): void {
  const isEnabled = Platform.OS === 'android' && onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
