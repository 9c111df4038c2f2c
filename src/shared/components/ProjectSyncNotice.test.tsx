import { screen, userEvent } from '@testing-library/react-native';

import { buildProject } from '@/engine/testing/buildProject';
import { PROJECT_LIMIT_MESSAGE } from '@/stores/projectStore';
import { syncProject } from '@/stores/projectSync';
import type { ProjectRecord } from '@/stores/records/projectRecord.schema';
import { buildRecord } from '@/stores/testing/buildRecord';
import { seedRecords } from '@/stores/testing/seedStores';
import { renderApp } from '@/testing/renderApp';

jest.mock('@/stores/projectSync');

const rejection = { code: 'project_limit_reached', message: '' };

function renderHub(overrides: Partial<ProjectRecord>) {
  seedRecords(buildRecord(buildProject({ id: 'van' }), overrides));
  return renderApp('ProjectHub', { projectId: 'van' });
}

it('opens the conflict copy of a replaced project', async () => {
  seedRecords(buildRecord(buildProject({ id: 'copy' }), { sourceProjectId: 'van' }));
  const { navigation } = await renderHub({ notice: 'newerCopyLoaded' });

  await userEvent.press(screen.getByRole('button', { name: 'See other version' }));

  expect(navigation.getCurrentRoute()?.params).toEqual({ projectId: 'copy' });
});

it('hides a dismissed notice', async () => {
  await renderHub({ notice: 'newerCopyLoaded' });

  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByText('Newer copy loaded')).toBeNull();
});

it('explains a rejection', async () => {
  await renderHub({ rejection });

  expect(screen.getByText(PROJECT_LIMIT_MESSAGE)).toBeOnTheScreen();
});

it('resends a rejected project on request', async () => {
  await renderHub({ rejection });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(syncProject).toHaveBeenCalledWith('van');
});
