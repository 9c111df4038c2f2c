/** Setting both variables runs the tests against servers that are already running. */
export const APP_URL = process.env.E2E_APP_URL ?? 'http://localhost:8181';
/** The `build:preview` script inlines the same default into the bundle. */
export const API_URL = process.env.E2E_API_URL ?? 'http://localhost:8100';
export const USES_RUNNING_SERVERS = process.env.E2E_APP_URL !== undefined;
