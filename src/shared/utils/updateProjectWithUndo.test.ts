import type { Project } from '@/engine/project/project.schema';
import { buildProject } from '@/engine/testing/buildProject';
import { updateProject } from '@/stores/projectStore';
import { getStoredProject, seedProjects } from '@/stores/testing/seedStores';

import { useToastStore } from './toast';
import { updateProjectWithUndo } from './updateProjectWithUndo';

const project = buildProject({ systemTier: 'premium' });

/** Changes the tier with Undo, applies `laterChanges`, and then runs that Undo. */
function undoAfterEdit(laterChanges: Partial<Project>) {
  seedProjects(project);
  updateProjectWithUndo(project.id, (current) => ({ ...current, systemTier: 'budget' }), 'Saved');
  updateProject(project.id, (current) => ({ ...current, ...laterChanges }));
  useToastStore.getState().toast?.action?.onPress();
  return getStoredProject(project.id);
}

describe('updateProjectWithUndo', () => {
  it('reverts its own fields and keeps a later edit of another field', () => {
    expect(undoAfterEdit({ name: 'Renamed' })).toEqual({ ...project, name: 'Renamed' });
  });

  it('refuses to revert a field that was edited again', () => {
    expect(undoAfterEdit({ systemTier: 'topspec' }).systemTier).toBe('topspec');
    expect(useToastStore.getState().toast?.message).toMatch(/can’t be undone/);
  });
});
