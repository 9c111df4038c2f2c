import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import type { Project } from '@/engine/project/project.schema';
import { VanIllustration } from '@/shared/components/VanIllustration';
import { usePlan } from '@/shared/hooks/usePlan';

interface ProjectVanProps {
  project: Project;
  width?: DimensionValue;
}

export function ProjectVan({ project, width }: ProjectVanProps): ReactElement {
  const { system } = usePlan(project);

  return (
    <VanIllustration
      width={width}
      wheelbase={project.wheelbase}
      tier={project.systemTier}
      panelCount={system.solar?.panelCount ?? 0}
    />
  );
}
