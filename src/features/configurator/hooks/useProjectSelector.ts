import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Project } from '@/engine/project/project.schema';
import { recordStore } from '@/stores/projectStore';

/** Subscribes to part of a project, compared shallowly, so that other edits cause no render. */
export function useProjectSelector<Value>(
  projectId: string,
  select: (project: Project) => Value,
): Value | undefined {
  return useStore(
    recordStore,
    useShallow(({ records }) => {
      const record = records.get(projectId);
      return record && select(record.project);
    }),
  );
}
