import { readSettings } from './settings';

const API_URL = 'https://api.example.com';
const BUGSNAG_API_KEY = '0123456789abcdef0123456789abcdef';

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = BUGSNAG_API_KEY;
});

it('returns valid settings', () => {
  expect(readSettings()).toEqual({ apiUrl: API_URL, bugsnagApiKey: BUGSNAG_API_KEY });
});

it('rejects a clear-text API URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://api.example.com';

  expect(readSettings).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});

it('rejects a placeholder Bugsnag key', () => {
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = 'changeme';

  expect(readSettings).toThrow('EXPO_PUBLIC_BUGSNAG_API_KEY must be 32 hexadecimal digits');
});
