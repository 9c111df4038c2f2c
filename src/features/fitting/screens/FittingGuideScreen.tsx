import type { ReactElement } from 'react';

import { buildFittingGuide } from '@/engine/fitting/fittingGuide';
import type { Project } from '@/engine/project/project.schema';
import { usePlan } from '@/shared/hooks/usePlan';

import { LockedGuide } from '../components/LockedGuide';
import { UnlockedGuide } from '../components/UnlockedGuide';

export function FittingGuideScreen({ project }: { project: Project }): ReactElement {
  const plan = usePlan(project);
  const guide = buildFittingGuide(project, plan);

  return project.schematicUnlocked ? (
    <UnlockedGuide project={project} plan={plan} guide={guide} />
  ) : (
    <LockedGuide projectId={project.id} guide={guide} />
  );
}
