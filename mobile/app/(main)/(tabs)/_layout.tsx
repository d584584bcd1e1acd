import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { TabBar } from '../../../components/shell/TabBar';
import { HiddenTabContext } from '../../../lib/account/syncHooks';

// `freezeOnBlur` is not used: with it, a quick switch can leave the wrong tab on the screen.
function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const isHidden = useNavigationState((state) => state.routes[state.index]?.key !== routeKey);
  return <HiddenTabContext value={isHidden}>{children}</HiddenTabContext>;
}

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
    />
  );
}
