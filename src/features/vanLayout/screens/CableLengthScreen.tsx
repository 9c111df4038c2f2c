import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Project } from '@/engine/project/project.schema';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { usePlan } from '@/shared/hooks/usePlan';

import { CableLengthForm } from '../components/CableLengthForm';
import { listRunErrors } from '../utils/listRunErrors';

interface CableLengthScreenProps {
  project: Project;
  runId: string;
}

export function CableLengthScreen({ project, runId }: CableLengthScreenProps): ReactElement {
  const navigation = useNavigation();
  const { runs, diagnostics } = usePlan(project);
  const run = runs.find(({ id }) => id === runId);

  if (!run) {
    return (
      <Screen>
        <EmptyState
          icon="cut-outline"
          title="This cable is no longer in your plan"
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <CableLengthForm projectId={project.id} run={run} errors={listRunErrors(diagnostics, runId)} />
  );
}
