import { HankenGrotesk_400Regular } from '@expo-google-fonts/hanken-grotesk/400Regular';
import { HankenGrotesk_500Medium } from '@expo-google-fonts/hanken-grotesk/500Medium';
import { HankenGrotesk_600SemiBold } from '@expo-google-fonts/hanken-grotesk/600SemiBold';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useSessionPhase } from '../../lib/session/useSessionPhase';
import { FirstSyncScreen } from '../sync/FirstSyncScreen';
import { OverlayProviders } from './OverlayProviders';
import { STACK_OPTIONS } from './stackOptions';

const FONT_FILES = {
  HankenGrotesk_400Regular,
  HankenGrotesk_500Medium,
  HankenGrotesk_600SemiBold,
  Newsreader_500Medium,
  ...Feather.font,
};

/** Keeps the splash screen until the fonts and the cache are loaded, then shows the screens of the session's phase. */
export function RootNavigator(): ReactElement | null {
  const phase = useSessionPhase();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = (areFontsLoaded || fontError !== null) && phase !== 'restoring';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (phase === 'firstSync') return <FirstSyncScreen />;

  return (
    <Stack
      screenOptions={STACK_OPTIONS}
      screenLayout={({ children }) => <OverlayProviders>{children}</OverlayProviders>}
    >
      <Stack.Protected guard={phase === 'active'}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'suspended'}>
        <Stack.Screen name="suspended" />
      </Stack.Protected>
    </Stack>
  );
}
