import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type {
  FittingGuide,
  FittingPhase,
  FittingStep,
  PhaseId,
} from '@/engine/fitting/fitting.types';
import { countCompleteSteps, hasStepChanged, isStepComplete } from '@/engine/fitting/progress';
import { formatCount } from '@/engine/format';
import type { Plan } from '@/engine/plan.types';
import type { Project } from '@/engine/project/project.schema';
import { layout, spacing } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { CardSegment } from '@/shared/components/CardSegment';
import { PlanErrorBanner } from '@/shared/components/PlanErrorBanner';

import { findStepCable } from '../utils/findStepCable';
import { PhaseRow } from './PhaseRow';
import { ProgressCard } from './ProgressCard';
import { StepRow } from './StepRow';

/** A phase's heading has no `step`. */
interface Row {
  phase: FittingPhase;
  step?: FittingStep;
}

interface StepListProps {
  project: Project;
  plan: Plan;
  guide: FittingGuide;
  /** The phase of the next step to do. */
  currentPhaseId?: PhaseId;
  /** The phase that starts expanded. */
  initialPhaseId?: PhaseId;
  onOpenStep: (step: FittingStep) => void;
  onSetComplete: (step: FittingStep, isComplete: boolean) => void;
}

export function StepList({
  project,
  plan,
  guide,
  currentPhaseId,
  initialPhaseId = currentPhaseId,
  onOpenStep,
  onSetComplete,
}: StepListProps): ReactElement {
  const [expandedIds, setExpandedIds] = useState(initialPhaseId ? [initialPhaseId] : []);
  const rows = guide.phases.flatMap((phase): Row[] => [
    { phase },
    ...(expandedIds.includes(phase.id) ? phase.steps.map((step) => ({ phase, step })) : []),
  ]);
  const changedCount = guide.steps.filter((step) => hasStepChanged(project, step)).length;

  function renderPhase(phase: FittingPhase): ReactElement {
    const isExpanded = expandedIds.includes(phase.id);
    return (
      <CardSegment isFirst isLast={!isExpanded}>
        <PhaseRow
          phase={phase}
          completeCount={countCompleteSteps(project, phase.steps)}
          isCurrent={phase.id === currentPhaseId}
          isExpanded={isExpanded}
          onPress={() =>
            setExpandedIds(
              isExpanded ? expandedIds.filter((id) => id !== phase.id) : [...expandedIds, phase.id],
            )
          }
        />
      </CardSegment>
    );
  }

  function renderStep(phase: FittingPhase, step: FittingStep): ReactElement {
    const isComplete = isStepComplete(project, step);
    return (
      <CardSegment isFirst={false} isLast={step === phase.steps.at(-1)}>
        <StepRow
          step={step}
          cable={findStepCable(plan, step)}
          isComplete={isComplete}
          hasChanged={hasStepChanged(project, step)}
          onOpen={() => onOpenStep(step)}
          onToggle={() => onSetComplete(step, !isComplete)}
        />
      </CardSegment>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={({ phase, step }) => step?.id ?? `phase:${phase.id}`}
      renderItem={({ item: { phase, step } }) =>
        step ? renderStep(phase, step) : renderPhase(phase)
      }
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <PlanErrorBanner projectId={project.id} plan={plan} />
          <ProgressCard project={project} steps={guide.steps} />
          {changedCount > 0 && (
            <Banner
              tone="warning"
              message={`Your plan has changed, so we have unticked ${formatCount(changedCount, 'step')} for you to check.`}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...layout.screenContent, gap: 0 },
  header: { ...layout.stack, marginBottom: spacing.md },
});
