import type { ReactElement } from 'react';

import type { Project } from '@/engine/project/project.schema';
import { usePlan } from '@/shared/hooks/usePlan';

import { LockedSchematic } from '../components/LockedSchematic';
import { UnlockedSchematic } from '../components/UnlockedSchematic';

interface SchematicScreenProps {
  project: Project;
  /** Opens the diagram with this cable selected. */
  cableId?: string;
}

export function SchematicScreen({ project, cableId }: SchematicScreenProps): ReactElement {
  const plan = usePlan(project);

  return project.schematicUnlocked ? (
    <UnlockedSchematic key={cableId} project={project} plan={plan} initialCableId={cableId} />
  ) : (
    <LockedSchematic projectId={project.id} plan={plan} />
  );
}
