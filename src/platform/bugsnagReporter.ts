import Bugsnag, { type Event } from '@bugsnag/expo';
import axios, { HttpStatusCode } from 'axios';

import type { CrashReporter } from './services';

const BUGSNAG_NOTIFY_URL = 'https://notify.bugsnag.com';
const PROBE_TIMEOUT_MS = 2000;

/** The SDK queues what it cannot deliver and has no option to drop it, so probe first. */
function isBugsnagReachable(): Promise<boolean> {
  return axios.head(BUGSNAG_NOTIFY_URL, { timeout: PROBE_TIMEOUT_MS, validateStatus: null }).then(
    ({ status }) => status < HttpStatusCode.InternalServerError,
    () => false,
  );
}

function removeDeviceId(event: Event): void {
  delete event.device.id;
  // The SDK gives a guest the device id as a user id.
  event.setUser(Bugsnag.getUser().id);
}

/** Starts reporting unhandled errors. The user id is the only identifier in a report. */
export function startBugsnagReporter(apiKey: string): CrashReporter {
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    onError: [removeDeviceId, isBugsnagReachable],
  });
  return {
    reportError: (error) => Bugsnag.notify(error),
    setUserId: (userId) => Bugsnag.setUser(userId ?? undefined),
  };
}
