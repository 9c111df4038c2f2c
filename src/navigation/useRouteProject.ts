import { useIsFocused } from '@react-navigation/native';
import { useDebounce } from 'use-debounce';

import type { Project } from '@/engine/project/project.schema';
import { useProject } from '@/stores/projectStore';

const UNFOCUSED_DEBOUNCE_MS = 400;

/** Debounces the project for a screen lower in the stack, so that an edit renders one screen first. */
export function useRouteProject(projectId: string): Project | undefined {
  const project = useProject(projectId);
  const [debouncedProject] = useDebounce(project, UNFOCUSED_DEBOUNCE_MS);
  return useIsFocused() ? project : debouncedProject;
}
