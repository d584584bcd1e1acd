import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootNavigator } from '../components/shell/RootNavigator';
import { DoubleTapGuard } from '../components/ui/DoubleTapGuard';
import { SessionProvider } from '../lib/session/sessionContext';
import { TodayProvider } from '../lib/useToday';

export { ErrorScreen as ErrorBoundary } from '../components/shell/ErrorScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <TodayProvider>
          <SessionProvider>
            <DoubleTapGuard>
              <RootNavigator />
            </DoubleTapGuard>
          </SessionProvider>
        </TodayProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
