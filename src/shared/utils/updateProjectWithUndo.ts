import type { Project } from '@/engine/project/project.schema';
import { updateProject } from '@/stores/projectStore';

import { showToast } from './toast';

/** Returns null if a later edit has changed one of the fields, since reverting would discard it. */
function revertFields(current: Project, before: Project, after: Project): Project | null {
  const changedFields = (Object.keys(after) as (keyof Project)[]).filter(
    (field) => after[field] !== before[field],
  );
  const hasLaterEdit = changedFields.some(
    (field) => JSON.stringify(current[field]) !== JSON.stringify(after[field]),
  );
  if (hasLaterEdit) return null;
  return {
    ...current,
    ...Object.fromEntries(changedFields.map((field) => [field, before[field]])),
  };
}

function undoUpdate(before: Project, after: Project): void {
  updateProject(before.id, (current) => {
    const reverted = revertFields(current, before, after);
    if (!reverted)
      showToast({ message: 'That can’t be undone now: your build has changed since.' });
    return reverted ?? current;
  });
}

/** Applies `update`, and shows `message` with an Undo that reverts the fields it changed. */
export function updateProjectWithUndo(
  projectId: string,
  update: (project: Project) => Project,
  message: string,
): void {
  updateProject(projectId, (before) => {
    const after = update(before);
    showToast({ message, action: { label: 'Undo', onPress: () => undoUpdate(before, after) } });
    return after;
  });
}
