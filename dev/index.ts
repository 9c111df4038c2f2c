import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { nativeSharing } from '@/platform/nativeSharing';
import { disableReachabilityPolling } from '@/platform/reachability';
import { secureTokenStorage } from '@/platform/secureTokenStorage';
import { startApp } from '@/startApp';

import { configureBrowserPage } from './browserPage';
import { browserSharing } from './browserSharing';
import { browserTokenStorage } from './browserTokenStorage';
import { consoleReporter } from './consoleReporter';

/** A phone reaches the dev API on the host that serves its bundle. */
function getDevApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${Constants.expoConfig?.extra?.apiPort}`;
}

const isBrowser = Platform.OS === 'web';

if (isBrowser) {
  configureBrowserPage();
}

// In a browser, the card page's pop-up returns to this bundle, which must not start a second app.
const isPaymentPopup = maybeCompleteAuthSession().type === 'success';

if (!isPaymentPopup) {
  disableReachabilityPolling();
  startApp({
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getDevApiUrl(),
    crashReporter: consoleReporter,
    tokenStorage: isBrowser ? browserTokenStorage : secureTokenStorage,
    sharing: isBrowser ? browserSharing : nativeSharing,
  });
}
