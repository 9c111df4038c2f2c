import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Diagnostic } from '@/engine/diagnostic.types';
import type { Project } from '@/engine/project/project.schema';
import { layout } from '@/lib/theme';
import { ProjectSyncNotice } from '@/shared/components/ProjectSyncNotice';
import { StorageNotices } from '@/shared/components/StorageNotices';
import { useCart } from '@/shared/hooks/useCart';
import { usePlan } from '@/shared/hooks/usePlan';

import { DiagnosticNotice } from './DiagnosticNotice';
import { PassedChecks } from './PassedChecks';
import { PlanTotals } from './PlanTotals';

/** One inadequate part can cause several diagnostics, which need only one button. */
function omitRepeatedFix(
  diagnostic: Diagnostic,
  index: number,
  diagnostics: Diagnostic[],
): Diagnostic {
  const firstIndex = diagnostics.findIndex(({ fix }) => fix?.label === diagnostic.fix?.label);
  return firstIndex === index ? diagnostic : { ...diagnostic, fix: undefined };
}

export function PlanOverview({ project }: { project: Project }): ReactElement {
  const plan = usePlan(project);
  const { totalPence } = useCart(project);
  const hasError = plan.diagnostics.some(({ severity }) => severity === 'error');

  return (
    <View style={layout.stack}>
      <StorageNotices />
      <ProjectSyncNotice projectId={project.id} />
      {plan.diagnostics.map(omitRepeatedFix).map((diagnostic) => (
        <DiagnosticNotice
          key={`${diagnostic.runId}:${diagnostic.message}`}
          project={project}
          diagnostic={diagnostic}
        />
      ))}
      {!hasError && <PassedChecks plan={plan} />}
      <PlanTotals plan={plan} totalPence={totalPence} />
    </View>
  );
}
