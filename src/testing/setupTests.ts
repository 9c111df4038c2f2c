import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/lib/apiError';
import { httpClient } from '@/lib/httpClient';
import { queryClient } from '@/lib/queryClient';
import { hideToast } from '@/shared/utils/toast';
import { resetStores } from '@/stores/testing/seedStores';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The preset's mock returns zeros, which would make every generated id equal.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomBytes: jest.requireActual('node:crypto').randomBytes,
}));

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./MockModal').MockModal,
}));

httpClient.defaults.adapter = ({ url }) =>
  Promise.reject(new ApiError(null, { code: 'unreachable', message: `${url} is not mocked` }));

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ queries: { ...queries, retryDelay: 0 }, mutations });

beforeEach(async () => {
  // Libraries set state from timers. A fake timer fires only inside `advanceTime` or `findBy…`.
  jest.useFakeTimers();
  resetStores();
  hideToast();
  queryClient.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
