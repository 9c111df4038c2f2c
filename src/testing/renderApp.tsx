import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';

import { RootNavigator } from '@/navigation/RootNavigator';
import type { RootStackParamList } from '@/navigation/routeTypes';

import { advanceTime } from './interactions';
import { renderWithProviders } from './renderWithProviders';

/** The tab view and virtualised lists set state on timers of up to 50 ms after mounting. */
const MOUNT_TIMER_DURATION_MS = 60;

/** Mounts the real navigator on route `name`, with the tabs beneath it. */
export async function renderApp<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
) {
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const isRootRoute = name === 'Tabs' || name === 'Welcome';
  const routes = isRootRoute ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  const { services } = renderWithProviders(
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <RootNavigator />
    </NavigationContainer>,
  );
  await advanceTime(MOUNT_TIMER_DURATION_MS);
  return { navigation, services };
}
