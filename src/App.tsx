import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { CrashBoundary } from './features/startup/components/CrashBoundary';
import { StartupGate } from './features/startup/components/StartupGate';
import { SyncManager } from './features/sync/components/SyncManager';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './platform/services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <StatusBar style="dark" />
      <CrashBoundary>
        <StartupGate>
          <SyncManager />
          {/* The inner boundary keeps saving and syncing alive when a screen throws. */}
          <CrashBoundary>
            <AppNavigation />
          </CrashBoundary>
        </StartupGate>
      </CrashBoundary>
    </AppProviders>
  );
}
