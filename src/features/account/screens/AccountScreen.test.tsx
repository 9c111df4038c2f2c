import { screen, userEvent } from '@testing-library/react-native';

import { buildProject } from '@/engine/testing/buildProject';
import { ApiError } from '@/lib/apiError';
import { useSessionStore } from '@/stores/sessionStore';
import { buildRecord } from '@/stores/testing/buildRecord';
import {
  listStoredProjects,
  seedProjects,
  seedRecords,
  seedSession,
  TEST_USER,
} from '@/stores/testing/seedStores';
import { renderApp } from '@/testing/renderApp';

import { requestAccountDeletion } from '../services/account.service';

jest.mock('../services/account.service');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3' } },
}));

function renderAccount() {
  return renderApp('Tabs', { screen: 'Account' });
}

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

it('shows the app version', async () => {
  await renderAccount();

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

it('offers a guest sign-in and no account actions', async () => {
  await renderAccount();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('Sign out')).toBeNull();
});

it('names the account of an expired session', async () => {
  useSessionStore.setState({ expiredUser: TEST_USER });

  await renderAccount();

  expect(screen.getByText(/Sign in as sam@example.com/)).toBeOnTheScreen();
});

describe('for a signed-in user', () => {
  const project = buildProject();

  beforeEach(() => {
    seedSession();
    seedProjects(project);
  });

  it('shows the sync state', async () => {
    await renderAccount();

    expect(screen.getByText('All changes saved')).toBeOnTheScreen();
  });

  it('signs out after confirmation', async () => {
    await renderAccount();

    await pressButton(/^Sign out/);
    await userEvent.press(screen.getByLabelText('Sign out'));

    expect(await screen.findByText('Planning as a guest')).toBeOnTheScreen();
  });

  it('warns of unsynced changes before signing out', async () => {
    seedRecords(buildRecord(project, { ownerId: TEST_USER.id }));
    await renderAccount();

    await pressButton(/^Sign out/);

    expect(screen.getByText(/Changes to 1 build haven’t synced yet/)).toBeOnTheScreen();
  });

  it('says what deletion keeps and why', async () => {
    await renderAccount();

    await pressButton(/^Request data deletion/);

    expect(screen.getByText(/What was ordered and paid.*Tax law/)).toBeOnTheScreen();
  });

  it('erases the local projects once the server accepts the deletion', async () => {
    jest.mocked(requestAccountDeletion).mockResolvedValue();
    await renderAccount();

    await pressButton(/^Request data deletion/);
    await pressButton('Delete my data');

    expect(await screen.findByText(/Your account is closed/)).toBeOnTheScreen();
    expect(listStoredProjects()).toEqual([]);
  });

  it('keeps the local projects when the deletion request fails', async () => {
    const error = new ApiError(null, { code: 'unreachable', message: '' });
    jest.mocked(requestAccountDeletion).mockRejectedValue(error);
    await renderAccount();

    await pressButton(/^Request data deletion/);
    await pressButton('Delete my data');

    expect(await screen.findByText(/We couldn’t confirm your request/)).toBeOnTheScreen();
    expect(listStoredProjects()).toEqual([project]);
  });
});
