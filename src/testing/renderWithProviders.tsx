import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';

export function createMockServices() {
  return {
    apiUrl: 'http://localhost:8000',
    tokenStorage: {
      readToken: jest.fn().mockResolvedValue(null),
      writeToken: jest.fn().mockResolvedValue(undefined),
      deleteToken: jest.fn().mockResolvedValue(undefined),
    },
    crashReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
    },
  };
}

export function renderWithProviders(element: ReactElement) {
  const services = createMockServices();
  render(element, {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  return { services };
}
