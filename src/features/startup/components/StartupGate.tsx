import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/platform/ServicesContext';
import { loadStoredCatalogue } from '@/stores/catalogueStore';
import { hydrateStores } from '@/stores/hydrateStores';

/** Renders `children` once the stored data and the icon font have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    Promise.all([hydrateStores(services), loadStoredCatalogue(), Ionicons.loadFont()]).then(
      () => setIsLoaded(true),
      showBoundary,
    );
  }, [services, showBoundary]);

  return isLoaded ? children : null;
}
