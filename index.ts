import { startBugsnagReporter } from '@/platform/bugsnagReporter';
import { nativeSharing } from '@/platform/nativeSharing';
import { disableReachabilityPolling } from '@/platform/reachability';
import { secureTokenStorage } from '@/platform/secureTokenStorage';
import { readSettings } from '@/platform/settings';
import { startApp } from '@/startApp';

const { apiUrl, bugsnagApiKey } = readSettings();

disableReachabilityPolling();
startApp({
  apiUrl,
  crashReporter: startBugsnagReporter(bugsnagApiKey),
  tokenStorage: secureTokenStorage,
  sharing: nativeSharing,
});
