import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { configureHttpClient } from './lib/httpClient';
import { subscribeToDeviceState } from './lib/queryClient';
import type { Services } from './platform/services';

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  configureHttpClient({
    baseUrl: services.apiUrl,
    reportError: services.crashReporter.reportError,
  });
  subscribeToDeviceState();
  registerRootComponent(() => <App services={services} />);
}
