import type { Project } from '@/engine/project/project.schema';
import { buildProject } from '@/engine/testing/buildProject';
import type { RootStackParamList } from '@/navigation/routeTypes';
import { getStoredProject, seedProjects } from '@/stores/testing/seedStores';

import { renderApp } from './renderApp';

/** Seeds a project and mounts route `name` for it. `getProject` returns its stored state. */
export async function renderProjectScreen(
  name: keyof RootStackParamList,
  overrides: Partial<Project> = {},
  params: object = {},
) {
  const project = buildProject(overrides);
  seedProjects(project);
  const app = await renderApp(name, { ...params, projectId: project.id });
  return { ...app, project, getProject: () => getStoredProject(project.id) };
}
