import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FittingGuide, FittingStep } from '@/engine/fitting/fitting.types';
import { isStepComplete } from '@/engine/fitting/progress';
import type { Plan } from '@/engine/plan.types';
import type { Project } from '@/engine/project/project.schema';
import { layout } from '@/lib/theme';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';

import { findStepCable } from '../utils/findStepCable';
import { StepDetail } from './StepDetail';

interface StepPagerProps {
  project: Project;
  plan: Plan;
  guide: FittingGuide;
  step: FittingStep;
  /** Without a step, returns to the overview. */
  onOpenStep: (step?: FittingStep) => void;
  onSetComplete: (step: FittingStep, isComplete: boolean) => void;
}

/** Shows one step at a time, with controls that a builder can reach with one hand. */
export function StepPager({
  project,
  plan,
  guide,
  step,
  onOpenStep,
  onSetComplete,
}: StepPagerProps): ReactElement {
  const { steps, phases, settingsSheet } = guide;
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];

  function completeStep(): void {
    onSetComplete(step, true);
    onOpenStep(nextStep);
  }

  const header = (
    <ScreenHeader
      title={`Step ${stepIndex + 1} of ${steps.length}`}
      subtitle={phases.find(({ id }) => id === step.phaseId)?.name}
      onBack={() => onOpenStep()}
    />
  );
  const footer = (
    <BottomBar>
      <View style={layout.row}>
        {previousStep && (
          <IconButton
            icon="arrow-back"
            label="Previous step"
            variant="recessed"
            onPress={() => onOpenStep(previousStep)}
          />
        )}
        {isStepComplete(project, step) ? (
          <Button
            label="Untick"
            variant="secondary"
            onPress={() => onSetComplete(step, false)}
            style={layout.fill}
          />
        ) : (
          <Button
            label="Mark done"
            icon="checkmark"
            disabled={findStepCable(plan, step)?.status === 'noValidGauge'}
            onPress={completeStep}
            style={layout.fill}
          />
        )}
        {nextStep && (
          <IconButton
            icon="arrow-forward"
            label="Next step"
            variant="recessed"
            onPress={() => onOpenStep(nextStep)}
          />
        )}
      </View>
    </BottomBar>
  );

  return (
    <Screen header={header} footer={footer} scrollKey={step.id}>
      <StepDetail project={project} plan={plan} step={step} settingsSheet={settingsSheet} />
    </Screen>
  );
}
