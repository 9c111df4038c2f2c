import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FittingStep, SettingsSheet } from '@/engine/fitting/fitting.types';
import { SETTINGS_STEP_ID } from '@/engine/fitting/powerUpSteps';
import { hasStepChanged, isStepComplete } from '@/engine/fitting/progress';
import type { Plan } from '@/engine/plan.types';
import type { Project } from '@/engine/project/project.schema';
import { layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { PlanErrorBanner } from '@/shared/components/PlanErrorBanner';
import { useChangeAnnouncement } from '@/shared/hooks/useChangeAnnouncement';

import { findStepCable } from '../utils/findStepCable';
import { PHASE_ICONS } from '../utils/phaseIcons';
import { CableFigure } from './CableFigure';
import { GlossaryLinks } from './GlossaryLinks';
import { InstructionList } from './InstructionList';
import { SettingsCards } from './SettingsCards';
import { StepMarker } from './StepMarker';

interface StepDetailProps {
  project: Project;
  plan: Plan;
  step: FittingStep;
  settingsSheet: SettingsSheet;
}

function SummaryCard({ step }: { step: FittingStep }): ReactElement {
  return (
    <Card variant="highlighted" style={layout.row}>
      {step.label ? (
        <StepMarker step={step} />
      ) : (
        <IconTile icon={PHASE_ICONS[step.phaseId]} tone="solid" />
      )}
      <AppText variant={step.label ? 'figure' : 'bodyStrong'} style={layout.fill}>
        {step.summary}
      </AppText>
    </Card>
  );
}

export function StepDetail({ project, plan, step, settingsSheet }: StepDetailProps): ReactElement {
  const navigation = useNavigation();
  const { diagramCableId } = step;
  const cable = findStepCable(plan, step);
  const runId = cable?.runId;
  const isComplete = isStepComplete(project, step);
  useChangeAnnouncement(step.title);

  return (
    <>
      <PlanErrorBanner projectId={project.id} plan={plan} />
      <AppText role="heading" variant="figure">
        {step.title}
      </AppText>
      {(isComplete || step.needsElectrician) && (
        <View style={layout.wrap}>
          {isComplete && <Badge label="Done" tone="success" icon="checkmark" />}
          {step.needsElectrician && (
            <Badge label="Needs an electrician’s inspection" tone="info" icon="flash" />
          )}
        </View>
      )}
      {hasStepChanged(project, step) && (
        <Banner
          tone="warning"
          icon="refresh"
          message="This step has changed since you ticked it. Check your work against it."
        />
      )}
      {cable ? <CableFigure cable={cable} summary={step.summary} /> : <SummaryCard step={step} />}
      {step.warning ? (
        <Banner tone={cable?.fault ? 'error' : 'warning'} message={step.warning} />
      ) : null}
      <InstructionList instructions={step.instructions} />
      {step.id === SETTINGS_STEP_ID && <SettingsCards sheet={settingsSheet} />}
      <ListCard>
        <ListRow
          title={diagramCableId ? 'Show in the diagram' : 'Open the diagram'}
          icon="git-network-outline"
          onPress={() =>
            navigation.navigate('Schematic', {
              projectId: project.id,
              cableId: diagramCableId ?? undefined,
            })
          }
        />
        {runId ? (
          <ListRow
            title="Change the length"
            icon="resize-outline"
            onPress={() => navigation.navigate('CableLength', { projectId: project.id, runId })}
          />
        ) : null}
      </ListCard>
      <GlossaryLinks text={step.title} />
    </>
  );
}
